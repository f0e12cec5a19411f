import { invitationRequestSchema, linkKeySchema, responseRequestSchema } from '@edgemark/domain';

import { defineCallable } from '../common/defineCallable';
import { applyLinkAction } from './applyLinkAction';

export const inviteSkater = defineCallable(invitationRequestSchema, ({ skaterId }, { uid }) =>
  applyLinkAction(uid, 'invite', { coachId: uid, skaterId }),
);

export const withdrawInvitation = defineCallable(invitationRequestSchema, ({ skaterId }, { uid }) =>
  applyLinkAction(uid, 'withdraw', { coachId: uid, skaterId }),
);

export const respondToInvitation = defineCallable(responseRequestSchema, ({ coachId, response }, { uid }) =>
  applyLinkAction(uid, response, { coachId, skaterId: uid }),
);

export const removeLink = defineCallable(linkKeySchema, (key, { uid }) =>
  applyLinkAction(uid, 'remove', key),
);

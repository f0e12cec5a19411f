import { type CoachLink, toLocalDate } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { useAppSelector } from '../../hooks/storeHooks';
import { formatRelativeDate } from '../../lib/format/dates';
import { selectProfile } from '../../store/account/accountSelectors';
import {
  selectActiveLinks,
  selectHasLoadedLinks,
  selectPendingInvitations,
} from '../../store/links/linkSelectors';
import { LoadingFallback } from '../sync/LoadingFallback';
import { ListRow, RowCard, Section, TintedIcon } from '../ui';
import { EndLinkSheet } from './EndLinkSheet';
import { InvitationCard } from './InvitationCard';
import { PersonRow } from './PersonRow';

/** A skater's incoming invitations and linked coaches. */
export function SkaterLinks({ onAccepted }: { onAccepted: () => void }): ReactNode {
  const { username } = useAppSelector(selectProfile);
  const invitations = useAppSelector(selectPendingInvitations);
  const activeLinks = useAppSelector(selectActiveLinks);
  const hasLoadedLinks = useAppSelector(selectHasLoadedLinks);
  const [endingLink, setEndingLink] = useState<CoachLink>();

  return (
    <>
      {invitations.map((link) => (
        <InvitationCard
          key={link.id}
          link={link}
          onAccepted={onAccepted}
          onDecline={() => setEndingLink(link)}
        />
      ))}
      <Section title="Who can see your log">
        {hasLoadedLinks ? (
          <RowCard>
            {activeLinks.length === 0 && (
              <ListRow
                title="Your log is private"
                subtitle={`Only you can see it. To link a coach, tell them your username: @${username}`}
                leading={<TintedIcon name="lock-closed" tone="success" />}
              />
            )}
            {activeLinks.map((link) => (
              <PersonRow
                key={link.id}
                displayName={link.coachName}
                username={link.coachUsername}
                detail={`since ${formatRelativeDate(toLocalDate(link.changedAt), 'inline')}`}
                action={{ label: 'Remove', variant: 'dangerText', run: () => setEndingLink(link) }}
              />
            ))}
          </RowCard>
        ) : (
          <LoadingFallback />
        )}
      </Section>
      {endingLink && <EndLinkSheet link={endingLink} onClose={() => setEndingLink(undefined)} />}
    </>
  );
}

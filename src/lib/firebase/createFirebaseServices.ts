import type { FirebaseServices } from '../services';
import { createAuthService } from './auth';
import { createBlockedCoachService } from './blockedCoaches';
import type { FirebaseClients } from './clients';
import { createLinkService } from './coachLinks';
import { createLogService } from './logDocuments';
import { createScoreService } from './scores';
import { createSkaterSummaryService } from './skaterSummaries';
import { createUserService } from './users';

export function createFirebaseServices(clients: FirebaseClients): FirebaseServices {
  return {
    auth: createAuthService(clients),
    users: createUserService(clients),
    log: createLogService(clients),
    links: createLinkService(clients),
    blockedCoaches: createBlockedCoachService(clients),
    skaterSummaries: createSkaterSummaryService(clients),
    scores: createScoreService(clients),
  };
}

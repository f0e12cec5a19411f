import type { CreateProfileRequest } from '@edgemark/domain';

export const TEST_PASSWORD = 'edgemark-dev';

export const TEST_LOGINS = {
  mia: { role: 'skater', username: 'mia_lund', displayName: 'Mia Lund' },
  otherMia: { role: 'skater', username: 'mia_skates', displayName: 'Mia Lund' },
  noah: { role: 'skater', username: 'noahk', displayName: 'Noah Kim' },
  sofia: { role: 'skater', username: 'sofia_pairs', displayName: 'Sofía Marín' },
  lea: { role: 'skater', username: 'lea_p', displayName: 'Léa Petit' },
  jonas: { role: 'skater', username: 'jonas_o', displayName: 'Jonas Olsen' },
  ava: { role: 'skater', username: 'ava_s', displayName: 'Ava Silva' },
  elena: { role: 'coach', username: 'elena_rossi', displayName: 'Elena Rossi' },
  tomas: { role: 'coach', username: 'coach_berg', displayName: 'Tomas Berg' },
} satisfies Record<string, CreateProfileRequest>;

export function getTestEmail(username: string): string {
  return `${username}@example.test`;
}

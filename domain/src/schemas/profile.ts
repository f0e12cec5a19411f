import { z } from 'zod';

import { collapseWhitespace, normalizeUsername } from '../common/names';
import { idSchema, timestampSchema } from './fields';

export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 20;
export const MAX_DISPLAY_NAME_LENGTH = 40;

export const roleSchema = z.enum(['skater', 'coach']);
export type Role = z.infer<typeof roleSchema>;

export const usernameSchema = z
  .string()
  .overwrite(normalizeUsername)
  .min(MIN_USERNAME_LENGTH)
  .max(MAX_USERNAME_LENGTH)
  .regex(/^[a-z0-9_]*$/);

export const displayNameSchema = z.string().overwrite(collapseWhitespace).min(1).max(MAX_DISPLAY_NAME_LENGTH);

export const notificationSettingSchema = z.enum(['notifyScores', 'notifyUpdates']);
export type NotificationSetting = z.infer<typeof notificationSettingSchema>;

export const profileSchema = z.object({
  id: idSchema,
  role: roleSchema,
  username: usernameSchema,
  displayName: displayNameSchema,
  /** `toSearchKey(displayName)`, the field that a search by name queries. */
  searchName: z.string(),
  notifyScores: z.boolean(),
  notifyUpdates: z.boolean(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const createProfileRequestSchema = profileSchema.pick({
  role: true,
  username: true,
  displayName: true,
});
export type CreateProfileRequest = z.infer<typeof createProfileRequestSchema>;

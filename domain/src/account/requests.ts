import { profileSchema } from '../schemas/profile';

export const DELETION_TIMEOUT_SECONDS = 300;

export const updateProfileRequestSchema = profileSchema.pick({ displayName: true });

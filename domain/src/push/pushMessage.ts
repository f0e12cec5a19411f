import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

/** The only texts that are ever sent. They hold no score, note or name. */
export const PUSH_TEXTS = {
  score: 'Your coach scored a run-through',
  appUpdate: 'A new version of Edgemark is ready',
};

export const TOKEN_LIFETIME_MS = 60 * millisecondsInDay;
export const MESSAGE_LIFETIME_MS = 7 * millisecondsInDay;

export const pushMessageSchema = z.object({
  id: z.string(),
  /** The recipient. A notification opens nothing under another account. */
  userId: z.string(),
  text: z.string(),
  /** The score that a tap opens. */
  scoreId: z.string().optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

import {
  idSchema,
  LOG_DOCUMENT_SCHEMAS,
  type LogDocument,
  type NotificationSetting,
  notificationSettingSchema,
} from '@edgemark/domain';
import { z } from 'zod';

const QUEUED_COLLECTIONS = ['programs', 'runThroughs', 'drills'] as const;
export type QueuedCollection = (typeof QUEUED_COLLECTIONS)[number];

export interface DocumentWrite {
  collection: QueuedCollection;
  document: LogDocument;
}

export interface SettingWrite {
  collection: 'users';
  userId: string;
  setting: NotificationSetting;
  isEnabled: boolean;
}

export type QueuedWrite = DocumentWrite | SettingWrite;

export interface QueueEntry {
  /** Replay order. */
  sequence: number;
  /** True after a permanent refusal. The entry is skipped until the user retries or discards it. */
  isRejected: boolean;
  write: QueuedWrite;
}

export const queueEntrySchema: z.ZodType<QueueEntry> = z.object({
  sequence: z.int(),
  isRejected: z.boolean(),
  write: z.union([
    ...QUEUED_COLLECTIONS.map((name) =>
      z.object({ collection: z.literal(name), document: LOG_DOCUMENT_SCHEMAS[name] }),
    ),
    z.object({
      collection: z.literal('users'),
      userId: idSchema,
      setting: notificationSettingSchema,
      isEnabled: z.boolean(),
    }),
  ]),
});

/** Returns undefined if there is no entry or it writes a setting. */
export function getQueuedDocument(entry: QueueEntry | undefined): LogDocument | undefined {
  return entry && 'document' in entry.write ? entry.write.document : undefined;
}

export function getDocumentKey(collection: string, document: { skaterId: string; id: string }): string {
  return `${document.skaterId}/${collection}/${document.id}`;
}

export function getSettingKey(userId: string, setting: NotificationSetting): string {
  return `${userId}/settings/${setting}`;
}

/** The queue holds one entry per key, so a later write to the same target replaces an unsent one. */
export function getWriteKey(write: QueuedWrite): string {
  return write.collection === 'users'
    ? getSettingKey(write.userId, write.setting)
    : getDocumentKey(write.collection, write.document);
}

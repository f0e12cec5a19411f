import type { PushMessage } from '@edgemark/domain';

import type { AuthService } from './firebase/auth';
import type { BlockedCoachService } from './firebase/blockedCoaches';
import type { LinkService } from './firebase/coachLinks';
import type { LogService } from './firebase/logDocuments';
import type { ScoreService } from './firebase/scores';
import type { SkaterSummaryService } from './firebase/skaterSummaries';
import type { UserService } from './firebase/users';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(rows: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  onForeground(listener: () => void): Unsubscribe;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary copies that `shareFile` made. */
  deleteSharedFiles(): Promise<void>;
}

/** A message counts as delivered when the returned promise resolves. */
export type MessageHandler = (message: PushMessage) => Promise<void>;

export interface PushService {
  /** Creates this sign-in's token, or renews it. Safe to call repeatedly. */
  registerToken(userId: string): Promise<void>;
  /** Stops deliveries to this phone. Works offline. */
  detachToken(): Promise<void>;
  onReceive(handler: MessageHandler): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  display: MessageHandler;
  clearDisplayed(): Promise<void>;
  /** Calls `listener` for each tapped notification, including one that started the app. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface FirebaseServices {
  auth: AuthService;
  users: UserService;
  log: LogService;
  links: LinkService;
  blockedCoaches: BlockedCoachService;
  skaterSummaries: SkaterSummaryService;
  scores: ScoreService;
}

/** Everything that an entry point passes to `<App>`. */
export interface Services extends FirebaseServices {
  storage: KeyValueStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  sharing: SharingService;
  push: PushService;
  notifications: NotificationService;
}

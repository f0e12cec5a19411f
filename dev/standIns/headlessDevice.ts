import type { PushMessage } from '@edgemark/domain';

import { createOpenChannel } from '../../src/lib/push/openChannel';
import type { FirebaseServices, Services, SharedFile, Unsubscribe } from '../../src/lib/services';
import { createFakePush, type FakePushService } from './fakePush';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

/** A phone's own services, in memory, with controls for tests and benchmarks. */
export interface HeadlessDevice extends Omit<Services, keyof FirebaseServices> {
  storage: MemoryStorage;
  push: FakePushService;
  displayedMessages: PushMessage[];
  sharedItems: (SharedFile | string)[];
  setConnected(isConnected: boolean): void;
  enterForeground(): void;
  openNotification(message: PushMessage): void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createHeadlessDevice(storage = createMemoryStorage()): HeadlessDevice {
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const foregroundListeners = new Set<() => void>();
  const displayedMessages: PushMessage[] = [];
  const sharedItems: (SharedFile | string)[] = [];
  const openChannel = createOpenChannel();
  let isConnected = true;

  return {
    storage,
    push: createFakePush(),
    network: {
      onChange(listener) {
        listener(isConnected);
        return addListener(networkListeners, listener);
      },
    },
    lifecycle: { onForeground: (listener) => addListener(foregroundListeners, listener) },
    sharing: {
      shareText: async (text) => void sharedItems.push(text),
      shareFile: async (file) => void sharedItems.push(file),
      deleteSharedFiles: async () => void sharedItems.splice(0),
    },
    notifications: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      openSettings: async () => undefined,
      display: async (message) => void displayedMessages.push(message),
      clearDisplayed: async () => void displayedMessages.splice(0),
      onOpen: openChannel.subscribe,
    },
    displayedMessages,
    sharedItems,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      networkListeners.forEach((listener) => listener(isConnected));
    },
    enterForeground: () => [...foregroundListeners].forEach((listener) => listener()),
    openNotification: openChannel.emit,
  };
}

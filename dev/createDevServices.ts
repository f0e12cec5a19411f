import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { NativeModules, Platform } from 'react-native';

import { appLifecycle } from '../src/lib/device/lifecycle';
import { createNetworkMonitor } from '../src/lib/device/network';
import { sharingService } from '../src/lib/device/sharing';
import { createFirebaseServices } from '../src/lib/firebase/createFirebaseServices';
import { createDeviceTokenService } from '../src/lib/firebase/deviceTokens';
import { createPushService, type PollingPushService } from '../src/lib/push/createPushService';
import type { AppLifecycle, NotificationService, Services } from '../src/lib/services';
import { LOOPBACK_HOST } from './emulators/config';
import { connectToEmulators } from './emulators/connectToEmulators';
import { browserSharing } from './standIns/browserSharing';
import { devSettings, loadDevSettings } from './standIns/devSettings';
import {
  createSwitchableNetwork,
  createSwitchableRealtime,
  installOfflineFetch,
} from './standIns/offlineSwitch';
import { onScreenNotifications } from './standIns/onScreenNotifications';

const isBrowser = Platform.OS === 'web';

/** A change of the simulated permission counts as a return from the system's Settings. */
const devLifecycle: AppLifecycle = {
  onForeground(listener) {
    let { permission } = devSettings.getState();
    const subscriptions = [
      appLifecycle.onForeground(listener),
      devSettings.subscribe(() => {
        if (permission === devSettings.getState().permission) return;
        permission = devSettings.getState().permission;
        listener();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
};

/** A development build has notifee's native module; Expo Go and the browser do not. */
async function loadNotifications(push: PollingPushService): Promise<NotificationService> {
  if (!NativeModules.NotifeeApiModule) return onScreenNotifications;

  const { createNotificationService } = await import('../src/lib/device/notifications');
  const { registerBackgroundTask } = await import('../src/lib/device/backgroundTask');
  const notifications = createNotificationService();
  registerBackgroundTask(() => push.checkMessages(notifications.display));
  return notifications;
}

export async function createDevServices(): Promise<Services> {
  await loadDevSettings();

  // A phone reaches the emulators at the address from which it loaded the bundle.
  const host = isBrowser ? LOOPBACK_HOST : (Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST);
  installOfflineFetch(host);
  const emulatorClients = connectToEmulators(
    'dev',
    host,
    isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  );
  const clients = { ...emulatorClients, realtime: createSwitchableRealtime(emulatorClients.realtime) };
  const push = createPushService(createDeviceTokenService(clients, Platform.OS), AsyncStorage, randomUUID);

  return {
    ...createFirebaseServices(clients),
    storage: AsyncStorage,
    network: createSwitchableNetwork(createNetworkMonitor()),
    lifecycle: devLifecycle,
    sharing: isBrowser ? browserSharing : sharingService,
    push,
    notifications: await loadNotifications(push),
  };
}

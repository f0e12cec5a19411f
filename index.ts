import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from './src/App';
import { registerBackgroundTask } from './src/lib/device/backgroundTask';
import { appLifecycle } from './src/lib/device/lifecycle';
import { createNetworkMonitor } from './src/lib/device/network';
import { createNotificationService } from './src/lib/device/notifications';
import { sharingService } from './src/lib/device/sharing';
import { connectToProject } from './src/lib/firebase/connectToProject';
import { createFirebaseServices } from './src/lib/firebase/createFirebaseServices';
import { createDeviceTokenService } from './src/lib/firebase/deviceTokens';
import { readFirebaseOptions } from './src/lib/firebase/readFirebaseOptions';
import { createPushService } from './src/lib/push/createPushService';
import type { Services } from './src/lib/services';

const clients = connectToProject(readFirebaseOptions());

const push = createPushService(createDeviceTokenService(clients, Platform.OS), AsyncStorage, randomUUID);
const notifications = createNotificationService();

// The system starts this module without rendering the app when it runs the task.
registerBackgroundTask(() => push.checkMessages(notifications.display));

const services: Services = {
  ...createFirebaseServices(clients),
  storage: AsyncStorage,
  network: createNetworkMonitor(),
  lifecycle: appLifecycle,
  sharing: sharingService,
  push,
  notifications,
};

registerRootComponent(() => createElement(App, { services }));

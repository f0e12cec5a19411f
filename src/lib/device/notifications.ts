// Only an entry point may import this file: importing notifee throws where its native module is missing.
import { type PushMessage, pushMessageSchema } from '@edgemark/domain';
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { BRAND_GRADIENT } from '../../constants/colors';
import { createOpenChannel } from '../push/openChannel';
import type { NotificationPermission, NotificationService } from '../services';

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function displayMessage(message: PushMessage): Promise<void> {
  const visibility = AndroidVisibility.PRIVATE;
  const channelId = await notifee.createChannel({
    id: 'default',
    name: 'Scores and updates',
    importance: AndroidImportance.DEFAULT,
    visibility,
  });
  await notifee.displayNotification({
    id: message.id,
    body: message.text,
    data: message,
    android: {
      channelId,
      visibility,
      smallIcon: 'notification_icon',
      color: BRAND_GRADIENT[0],
      pressAction: { id: 'default' },
    },
  });
}

export function createNotificationService(): NotificationService {
  const openChannel = createOpenChannel();

  function openNotification(notification: Notification | undefined): void {
    const message = pushMessageSchema.safeParse(notification?.data).data;
    if (message) openChannel.emit(message);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) openNotification(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching tap as a foreground event instead.
  if (Platform.OS === 'android')
    void notifee.getInitialNotification().then((initial) => openNotification(initial?.notification));

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    // notifee.openNotificationSettings does nothing on iOS.
    openSettings: () => Linking.openSettings(),
    display: displayMessage,
    clearDisplayed: () => notifee.cancelAllNotifications(),
    onOpen: openChannel.subscribe,
  };
}

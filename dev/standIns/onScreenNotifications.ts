import type { PushMessage } from '@edgemark/domain';

import { createOpenChannel } from '../../src/lib/push/openChannel';
import type { NotificationService } from '../../src/lib/services';
import { devSettings, updateDevSettings } from './devSettings';

const openChannel = createOpenChannel();

function listOtherNotifications(message: PushMessage): PushMessage[] {
  return devSettings.getState().notifications.filter(({ id }) => id !== message.id);
}

export function openNotification(message: PushMessage): void {
  void updateDevSettings({ notifications: listOtherNotifications(message) });
  openChannel.emit(message);
}

/** Stands in for notifee where its native module is missing. The dev bar shows the notifications. */
export const onScreenNotifications: NotificationService = {
  getPermission: async () => devSettings.getState().permission,
  async requestPermission() {
    if (devSettings.getState().permission === 'undetermined')
      await updateDevSettings({ permission: 'granted' });
    return devSettings.getState().permission;
  },
  openSettings: () => updateDevSettings({ permission: 'granted' }),
  async display(message) {
    if (devSettings.getState().permission === 'granted')
      await updateDevSettings({ notifications: [...listOtherNotifications(message), message] });
  },
  clearDisplayed: () => updateDevSettings({ notifications: [] }),
  onOpen: openChannel.subscribe,
};

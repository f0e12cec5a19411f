const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Adds the monochrome status-bar icon that notifee finds by the name `notification_icon`. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      await cp(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return androidConfig;
    },
  ]);
};

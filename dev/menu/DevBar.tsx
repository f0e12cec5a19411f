import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { usePalette } from '../../src/hooks/usePalette';
import type { Services } from '../../src/lib/services';
import { devSettings, updateDevSettings } from '../standIns/devSettings';
import { onScreenNotifications, openNotification } from '../standIns/onScreenNotifications';
import { getTestEmail, TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { DEV_BAR_HEIGHT } from './layout';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: 8 },
  button: { height: DEV_BAR_HEIGHT, justifyContent: 'center', paddingHorizontal: 8 },
  text: { fontSize: 12, fontWeight: '600' },
});

function DevButton({
  label,
  isActive = false,
  onPress,
}: {
  label: string;
  isActive?: boolean;
  onPress: () => void;
}): ReactNode {
  const palette = usePalette();
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text
        allowFontScaling={false}
        style={[styles.text, { color: isActive ? palette.accent : palette.muted }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Sits above the app in the layout and pushes it down when open, so that it covers no content. */
export function DevBar({ services }: { services: Services }): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isOffline, permission, notifications } = useSyncExternalStore(
    devSettings.subscribe,
    devSettings.getState,
  );
  const [isOpen, setIsOpen] = useState(false);

  const signIn = useAsyncAction(async (username: string) => {
    await services.auth.signOut();
    await services.auth.signIn(getTestEmail(username), TEST_PASSWORD);
    setIsOpen(false);
  });

  return (
    <View testID="dev-bar" style={{ paddingTop: insets.top, backgroundColor: palette.fill }}>
      <View style={styles.row}>
        <DevButton label="Dev menu" isActive={isOpen} onPress={() => setIsOpen(!isOpen)} />
        <DevButton
          label={isOffline ? 'Go online' : 'Go offline'}
          isActive={isOffline}
          onPress={() => updateDevSettings({ isOffline: !isOffline })}
        />
      </View>
      {isOpen && (
        <View style={styles.row}>
          {Object.values(TEST_LOGINS).map(({ username, role }) => (
            <DevButton
              key={username}
              label={`@${username} (${role})`}
              isActive
              onPress={() => signIn.run(username)}
            />
          ))}
          {signIn.errorMessage ? (
            <Text style={[styles.text, { color: palette.danger }]}>{signIn.errorMessage}</Text>
          ) : null}
        </View>
      )}
      {isOpen && services.notifications === onScreenNotifications && (
        <View style={styles.row}>
          {PERMISSIONS.map((value) => (
            <DevButton
              key={value}
              label={`Notify: ${value}`}
              isActive={value === permission}
              onPress={() => updateDevSettings({ permission: value })}
            />
          ))}
        </View>
      )}
      {notifications.map((message) => (
        <View key={message.id} style={styles.row}>
          <DevButton
            label={`Notification: ${message.text}`}
            isActive
            onPress={() => openNotification(message)}
          />
        </View>
      ))}
    </View>
  );
}

import { type ReactNode, useState } from 'react';

import { AppVersion } from '../../components/account/AppVersion';
import { NotificationSettings } from '../../components/account/NotificationSettings';
import { SignOutSheet } from '../../components/account/SignOutSheet';
import { SkaterLinks } from '../../components/links/SkaterLinks';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { Avatar, ListRow, RowCard, ScrollBody, Section, TabHeader, TintedIcon } from '../../components/ui';
import { ROLE_LABELS } from '../../constants/labels';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { selectProfile, selectSetting } from '../../store/account/accountSelectors';

export function AccountScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { displayName, username, role } = useAppSelector(selectProfile);
  const email = useAppSelector((state) => state.account.user.email);
  const notifyScores = useAppSelector((state) => selectSetting(state, 'notifyScores'));
  const permissionState = useNotificationPermission();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isSkater = role === 'skater';

  return (
    <SignedInScreen
      header={
        <TabHeader title={displayName} subtitle={`@${username} · ${ROLE_LABELS[role]}`}>
          <Avatar displayName={displayName} username={username} />
        </TabHeader>
      }
    >
      <ScrollBody>
        {isSkater && <SkaterLinks onAccepted={() => notifyScores && permissionState.requestPermission()} />}
        <NotificationSettings {...permissionState} />
        <Section title="Your account">
          <RowCard>
            <ListRow
              title="Profile"
              subtitle={email}
              leading={<TintedIcon name="person" />}
              onPress={() => navigation.navigate('EditProfile')}
            />
            {isSkater && (
              <ListRow
                title="Blocked coaches"
                leading={<TintedIcon name="ban" tone="warning" />}
                onPress={() => navigation.navigate('BlockedCoaches')}
              />
            )}
            <ListRow
              title="Privacy"
              leading={<TintedIcon name="shield-checkmark" />}
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              title="Export my data"
              leading={<TintedIcon name="download" tone="success" />}
              onPress={() => navigation.navigate('ExportData')}
            />
          </RowCard>
        </Section>
        <RowCard>
          <ListRow
            title="Sign out"
            leading={<TintedIcon name="log-out" tone="muted" />}
            onPress={() => setIsSigningOut(true)}
          />
          <ListRow
            title="Delete account"
            titleColor="danger"
            leading={<TintedIcon name="trash" tone="danger" />}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowCard>
        <AppVersion />
      </ScrollBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </SignedInScreen>
  );
}

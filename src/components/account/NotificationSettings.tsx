import type { NotificationSetting } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { PermissionState } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { selectProfile, selectSetting } from '../../store/account/accountSelectors';
import { saveSetting } from '../../store/sync/writes';
import { ErrorNotice, Notice, RowCard, Section, SwitchRow, TintedIcon } from '../ui';

export function NotificationSettings({ permission, requestPermission }: PermissionState): ReactNode {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const isSkater = useAppSelector(selectProfile).role === 'skater';
  const notifyScores = useAppSelector((state) => selectSetting(state, 'notifyScores'));
  const notifyUpdates = useAppSelector((state) => selectSetting(state, 'notifyUpdates'));

  const change = useAsyncAction(async (setting: NotificationSetting, isEnabled: boolean) => {
    await dispatch(saveSetting(setting, isEnabled));
    if (isEnabled) requestPermission();
  });

  return (
    <Section title="Notifications">
      <RowCard>
        {isSkater && (
          <SwitchRow
            title="New scores"
            leading={<TintedIcon name="ribbon" />}
            isOn={notifyScores}
            onChange={(isOn) => change.run('notifyScores', isOn)}
          />
        )}
        <SwitchRow
          title="App updates"
          leading={<TintedIcon name="sparkles" tone="competition" />}
          isOn={notifyUpdates}
          onChange={(isOn) => change.run('notifyUpdates', isOn)}
        />
      </RowCard>
      <ErrorNotice message={change.errorMessage} />
      {permission === 'denied' && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message="Notifications are off on this phone."
          action={{ label: 'Enable in Settings', onPress: notifications.openSettings }}
        />
      )}
      {permission === 'undetermined' && (
        <Notice
          tone="accent"
          icon="notifications"
          message="This phone needs your permission to show them."
          action={{ label: 'Allow', onPress: requestPermission }}
        />
      )}
    </Section>
  );
}

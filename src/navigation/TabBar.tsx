import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../components/ui';
import { formatCount } from '../lib/format/numbers';
import type { TabRoutes } from '../lib/routes';

const TAB_ICONS = {
  Programs: 'musical-notes',
  Log: 'checkmark-circle',
  Drills: 'repeat',
  Season: 'stats-chart',
  Skaters: 'people',
  Invitations: 'mail',
  Account: 'person',
} as const satisfies Record<keyof TabRoutes, string>;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[name as keyof TabRoutes];
        const invitationCount = Number(descriptors[key]?.options.tabBarBadge ?? 0);
        const label = invitationCount > 0 ? `${name}, ${formatCount(invitationCount, 'invitation')}` : name;

        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 py-2"
          >
            <View
              className={clsx(
                'h-8 w-14 items-center justify-center rounded-2xl',
                isSelected ? 'bg-accent' : 'bg-card',
              )}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? 'onAccent' : 'muted'}
                size={21}
              />
              {invitationCount > 0 && (
                <View className="absolute -top-1 right-1 h-5 min-w-5 items-center justify-center rounded-full border-2 border-card bg-danger px-1">
                  <AppText variant="tiny" weight="bold" color="onAccent">
                    {invitationCount}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              variant="small"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'text' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

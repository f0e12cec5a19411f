import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect } from 'react';

import { useAppSelector } from '../hooks/storeHooks';
import { useServices } from '../hooks/useServices';
import type { ScreenProps, TabRoutes } from '../lib/routes';
import { AccountScreen } from '../screens/account/AccountScreen';
import { InvitationsScreen } from '../screens/coach/InvitationsScreen';
import { SkatersScreen } from '../screens/coach/SkatersScreen';
import { DrillsScreen } from '../screens/drills/DrillsScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { ProgramsScreen } from '../screens/programs/ProgramsScreen';
import { SeasonScreen } from '../screens/season/SeasonScreen';
import { selectProfile } from '../store/account/accountSelectors';
import { selectPendingInvitations } from '../store/links/linkSelectors';
import { FocusedStoreProvider } from './FocusedStoreProvider';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { notifications } = useServices();
  const { id: userId, role } = useAppSelector(selectProfile);
  const invitationCount = useAppSelector(selectPendingInvitations).length;

  useEffect(
    () =>
      notifications.onOpen((message) => {
        if (message.userId === userId && message.scoreId)
          navigation.navigate('ScoreDetail', { skaterId: userId, id: message.scoreId });
      }),
    [navigation, notifications, userId],
  );

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {role === 'skater' ? (
        <Tabs.Group>
          <Tabs.Screen name="Programs" component={ProgramsScreen} />
          <Tabs.Screen name="Log" component={LogScreen} />
          <Tabs.Screen name="Drills" component={DrillsScreen} />
          <Tabs.Screen
            name="Season"
            component={SeasonScreen}
            layout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
          />
        </Tabs.Group>
      ) : (
        <Tabs.Group>
          <Tabs.Screen name="Skaters" component={SkatersScreen} />
          <Tabs.Screen name="Invitations" component={InvitationsScreen} />
        </Tabs.Group>
      )}
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={{ tabBarBadge: role === 'skater' ? invitationCount : 0 }}
      />
    </Tabs.Navigator>
  );
}

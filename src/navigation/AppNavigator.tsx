import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { SkaterAccessGate } from '../components/coach/SkaterAccessGate';
import type { AppRoutes } from '../lib/routes';
import { BlockedCoachesScreen } from '../screens/account/BlockedCoachesScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { ExportDataScreen } from '../screens/account/ExportDataScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { UnsentChangesScreen } from '../screens/account/UnsentChangesScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SkaterScreen } from '../screens/coach/SkaterScreen';
import { DrillDetailScreen } from '../screens/drills/DrillDetailScreen';
import { DrillScreen } from '../screens/drills/DrillScreen';
import { DrillSetupScreen } from '../screens/drills/DrillSetupScreen';
import { RunThroughDetailScreen } from '../screens/log/RunThroughDetailScreen';
import { RunThroughEditorScreen } from '../screens/log/RunThroughEditorScreen';
import { ProgramDetailScreen } from '../screens/programs/ProgramDetailScreen';
import { ProgramEditorScreen } from '../screens/programs/ProgramEditorScreen';
import { CompetitionSetupScreen } from '../screens/scores/CompetitionSetupScreen';
import { ScoreDetailScreen } from '../screens/scores/ScoreDetailScreen';
import { ScoreSheetScreen } from '../screens/scores/ScoreSheetScreen';
import { ElementDetailScreen } from '../screens/season/ElementDetailScreen';
import { HomeTabs } from './HomeTabs';
import { NavigationRoot } from './NavigationRoot';

const Stack = createNativeStackNavigator<AppRoutes>();

interface LayoutProps {
  route: { name: string; params?: object };
  children: ReactElement;
}

/** Every route with a `skaterId` passes through the gate, so that a new screen cannot omit the access check. */
function renderScreenLayout({ route: { name, params }, children }: LayoutProps): ReactElement {
  if (!params || !('skaterId' in params)) return children;
  return (
    <SkaterAccessGate skaterId={String(params.skaterId)} isEntryScreen={name === 'Skater'}>
      {children}
    </SkaterAccessGate>
  );
}

export function AppNavigator({ hasProfile }: { hasProfile: boolean }): ReactNode {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        {hasProfile ? (
          <Stack.Group>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="ProgramEditor" component={ProgramEditorScreen} />
            <Stack.Screen name="ProgramDetail" component={ProgramDetailScreen} />
            <Stack.Screen name="RunThroughEditor" component={RunThroughEditorScreen} />
            <Stack.Screen name="RunThroughDetail" component={RunThroughDetailScreen} />
            <Stack.Screen name="DrillSetup" component={DrillSetupScreen} />
            <Stack.Screen name="Drill" component={DrillScreen} />
            <Stack.Screen name="DrillDetail" component={DrillDetailScreen} />
            <Stack.Screen name="Skater" component={SkaterScreen} />
            <Stack.Screen name="CompetitionSetup" component={CompetitionSetupScreen} />
            <Stack.Screen name="ScoreSheet" component={ScoreSheetScreen} />
            <Stack.Screen name="ScoreDetail" component={ScoreDetailScreen} />
            <Stack.Screen name="ElementDetail" component={ElementDetailScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="BlockedCoaches" component={BlockedCoachesScreen} />
            <Stack.Screen name="ExportData" component={ExportDataScreen} />
            <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

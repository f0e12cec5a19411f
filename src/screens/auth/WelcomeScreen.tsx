import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, BladeTrace, Button, type IconName, TintedIcon } from '../../components/ui';
import { WELCOME_GRADIENT } from '../../constants/colors';
import type { AuthScreenProps } from '../../lib/routes';

const FEATURES: { icon: IconName; text: string }[] = [
  { icon: 'timer-outline', text: 'Log a run-through in 30 seconds' },
  { icon: 'ribbon-outline', text: 'Scores from your coach, like a panel' },
  { icon: 'lock-closed-outline', text: 'Private. No ads, no tracking' },
];

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View className="flex-1">
      {isFocused && <StatusBar style="light" />}
      <LinearGradient colors={WELCOME_GRADIENT} locations={[0, 0.4, 0.75]} style={StyleSheet.absoluteFill} />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}>
        <View className="grow justify-end">
          <View className="max-h-[380px] min-h-24 grow">
            <View className="absolute inset-0">
              <BladeTrace width="100%" height="100%" />
            </View>
          </View>
        </View>
        <View className="gap-1 px-7 pb-9">
          <AppText role="heading" variant="display" color="onBrand">
            Edgemark
          </AppText>
          <AppText variant="label" weight="regular" color="onBrand">
            {'Every run-through. Every score.\nYour whole season.'}
          </AppText>
        </View>
        <View
          className="gap-3 rounded-t-[32px] bg-card px-6 pt-6"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          {FEATURES.map(({ icon, text }) => (
            <View key={icon} className="flex-row items-center gap-3">
              <TintedIcon name={icon} />
              <AppText weight="medium" className="flex-1">
                {text}
              </AppText>
            </View>
          ))}
          <Button label="Sign in" className="mt-3" onPress={() => navigation.navigate('SignIn')} />
        </View>
      </ScrollView>
    </View>
  );
}

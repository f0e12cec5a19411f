import './global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ThemeRoot } from './components/ui';
import { ServicesContext } from './hooks/useServices';
import type { AuthUser } from './lib/firebase/auth';
import type { Services } from './lib/services';
import { watchSignedInUser } from './lib/sync/watchSignedInUser';
import { AccountRoot } from './navigation/AccountRoot';
import { AuthNavigator } from './navigation/AuthNavigator';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // Undefined until the stored sign-in has been read.
  const [user, setUser] = useState<AuthUser | null>();
  const isReady = (areFontsLoaded || fontError !== null) && user !== undefined;

  useEffect(() => watchSignedInUser(services, setUser), [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeRoot>
              <StatusBar style="auto" />
              <ErrorBoundary>
                {user ? <AccountRoot key={user.id} user={user} /> : <AuthNavigator />}
              </ErrorBoundary>
            </ThemeRoot>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

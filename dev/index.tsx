import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';
import { Platform, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { createDevServices } from './createDevServices';
import { DevBar } from './menu/DevBar';

if (Platform.OS === 'web') {
  // BottomSheetTextInput calls this on blur. react-native-web has it only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}

const servicesPromise = createDevServices();

function DevApp(): ReactNode {
  const services = use(servicesPromise);
  return (
    <SafeAreaProvider>
      <DevBar services={services} />
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushMessage } from '@edgemark/domain';

import type { NotificationPermission } from '../../src/lib/services';

const SETTINGS_KEY = 'dev/settings';

/** The state of the simulated phone. Like a real phone's, it survives a restart of the app. */
export interface DevSettings {
  isOffline: boolean;
  permission: NotificationPermission;
  notifications: PushMessage[];
}

const initialState: DevSettings = { isOffline: false, permission: 'undetermined', notifications: [] };

const slice = createSlice({
  name: 'devSettings',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<DevSettings>>) => ({ ...state, ...payload }),
  },
});

export const devSettings = configureStore({ reducer: slice.reducer });

export async function loadDevSettings(): Promise<void> {
  devSettings.dispatch(slice.actions.changed(JSON.parse((await AsyncStorage.getItem(SETTINGS_KEY)) ?? '{}')));
}

export function updateDevSettings(changes: Partial<DevSettings>): Promise<void> {
  devSettings.dispatch(slice.actions.changed(changes));
  return AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(devSettings.getState()));
}

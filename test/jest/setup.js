require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
require('react-native-reanimated').setUpTests();
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

// From @gorhom/bottom-sheet, which finds no native view under Jest, and from react-native-draggable-flatlist.
const LIBRARY_WARNING_PATTERN = /scrollable node handle|InteractionManager has been deprecated/;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
  jest.spyOn(console, 'error').mockClear();
  jest
    .spyOn(console, 'warn')
    .mockClear()
    .mockImplementation(() => {});
});

afterEach(() => {
  jest.clearAllTimers();
  const warnings = console.warn.mock.calls.filter(([text]) => !LIBRARY_WARNING_PATTERN.test(text));
  expect([...console.error.mock.calls, ...warnings]).toEqual([]);
});

// Mocks the native modules that screens import, for the iOS and Android Jest projects.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import './failOnConsoleOutput';

import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The real icon sets state when its font loads, and its glyph would join accessible names.
jest.mock('@react-native-vector-icons/ionicons', () => ({
  __esModule: true,
  default: 'Ionicons',
  Ionicons: 'Ionicons',
}));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: jest.fn(() => [true, null]),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `porchlight://${path.replace(/^\//, '')}`,
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [
    { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', measurementSystem: 'uk' },
  ]);
  const getCalendars = jest.fn(() => [
    { calendar: 'gregory', timeZone: 'UTC', uses24hourClock: false, firstWeekday: 2 },
  ]);
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  hideAsync: jest.fn(async () => {}),
  preventAutoHideAsync: jest.fn(async () => true),
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

setUpTests();

beforeEach(() => {
  jest.clearAllMocks();
});

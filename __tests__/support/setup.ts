import 'react-native-gesture-handler/jestSetup';

import { configureGlobal } from 'fast-check';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-crypto', () => jest.requireActual('./nodeCrypto'));
jest.mock('@/lib/logging');

configureGlobal({ seed: 20270109 });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
});

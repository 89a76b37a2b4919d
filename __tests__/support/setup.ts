import 'react-native-gesture-handler/jestSetup';

import { configureGlobal } from 'fast-check';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-crypto', () => jest.requireActual('./nodeCrypto'));
jest.mock('@/lib/logging');
// FlashList measures native views. The Jest setup that it ships names an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 4, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// react-native-modal triggers this deprecation notice in every test file that opens a sheet.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

configureGlobal({ seed: 20270109 });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
});

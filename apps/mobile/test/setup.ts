import { format } from 'node:util';

import { resetStores } from './storeResets';
import { PHONE_SIZE, setWindowSize } from './windowSize';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'expo-key-event/build/ExpoKeyEventModule',
  () => jest.requireActual('./keyEventModule').keyEventModule,
);

// The Android date picker requires its four native modules when it is imported.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

let loggedErrors: string[] = [];

beforeEach(() => {
  resetStores();
  setWindowSize(PHONE_SIZE);
  loggedErrors = [];
  // A test that expects a logged error replaces this implementation.
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    loggedErrors.push(format(...parts));
  });
});

afterEach(() => {
  expect(loggedErrors).toEqual([]);
});

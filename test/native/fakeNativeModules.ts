// Replaces only the native half of each library, so the tests run the library's own JavaScript.
// Libraries resolve their native module on import: import this file before the adapter under test.
import { NativeModules } from 'react-native';

export const fakeAsyncStorageModule = {
  getValues: jest.fn(),
  setValues: jest.fn(),
  removeValues: jest.fn(),
};

export const fakeFileSystemModule = {
  getConstants: () => ({ CachesDirectoryPath: '/app/cache' }),
  writeFile: jest.fn(),
};

export const fakeShareModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};

export const fakeHapticsModule = { trigger: jest.fn() };
export const fakeKeepAwakeModule = { activate: jest.fn(), deactivate: jest.fn() };
export const fakeLocalizeModule = { getLocales: jest.fn(), getCurrencies: jest.fn() };
export const fakeRandomValuesModule = { getRandomBase64: jest.fn() };
export const fakeDatePickerModule = { open: jest.fn() };

Object.assign(NativeModules, {
  RNAsyncStorage: fakeAsyncStorageModule,
  ReactNativeFs: fakeFileSystemModule,
  RNShare: fakeShareModule,
  RNHapticFeedback: fakeHapticsModule,
  ReactNativeKCKeepAwake: fakeKeepAwakeModule,
  RNLocalize: fakeLocalizeModule,
  RNGetRandomValues: fakeRandomValuesModule,
  RNCDatePicker: fakeDatePickerModule,
  // datetimepicker requires these on import, although the app never opens them.
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

beforeEach(() => {
  jest.clearAllMocks();
});

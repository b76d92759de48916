// Mocks the native modules that jest-expo's presets omit or leave without return values.
import 'react-native-gesture-handler/jestSetup';

import { NativeModules, Share, TextInput, UIManager } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

// datetimepicker requires all four of its Android dialog modules at import.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

// The presets omit TextInput's setSelection, and the commands of Android's picker.
TextInput.prototype.setSelection = jest.fn();
const getViewManagerConfig = jest.mocked(UIManager.getViewManagerConfig);
const getPresetConfig = getViewManagerConfig.getMockImplementation()!;
getViewManagerConfig.mockImplementation((name) =>
  /^RNCAndroid.*Picker$/.test(name) ? { Commands: { focus: 1 } } : getPresetConfig(name),
);

jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

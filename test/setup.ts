import { resetStores } from '@/state/core/store';
import { auth } from './standIns/authentication';
import { media } from './standIns/media';
import { reminders } from './standIns/scheduler';
import { sqlite } from './standIns/sqlite';

// React takes a stack for each element in development, and Jest makes each 100 frames deep.
Error.stackTraceLimit = 10;

jest.mock(
  '../node_modules/expo-sqlite/build/ExpoSQLite',
  () => jest.requireActual('./standIns/sqlite').nativeModule,
);
jest.mock('../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('@/device/reminders', () => jest.requireActual('./standIns/scheduler'));
jest.mock('expo-file-system', () => jest.requireActual('./standIns/fileSystem').fileSystem);
jest.mock('expo-file-system/legacy', () => jest.requireActual('./standIns/fileSystem').legacyFiles);
jest.mock('expo-image', () => jest.requireActual('./standIns/media').image);
jest.mock('expo-image-manipulator', () => jest.requireActual('./standIns/media').manipulator);
jest.mock('expo-image-picker', () => jest.requireActual('./standIns/media').picker);
jest.mock('expo-camera', () => jest.requireActual('./standIns/media').camera);
jest.mock(
  '../node_modules/expo-keep-awake/src/ExpoKeepAwake',
  () => jest.requireActual('./standIns/media').keepAwake,
);
jest.mock(
  'expo-local-authentication',
  () => jest.requireActual('./standIns/authentication').localAuthentication,
);
jest.mock(
  '../node_modules/expo-screen-capture/build/ExpoScreenCapture',
  () => jest.requireActual('./standIns/authentication').screenCapture,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics');
jest.mock('../node_modules/expo-navigation-bar/src/ExpoNavigationBar', () => ({
  setStyle: jest.fn(),
  setHidden: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn() } },
);
jest.mock('@/device/log');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

jest.setTimeout(120_000);

beforeEach(async () => {
  jest.useRealTimers();
  await sqlite.reset();
  globalThis.setTimeZone('Europe/Berlin');
  jest.useFakeTimers({
    now: new Date('2027-01-04T09:00:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  for (const standIn of [auth, media, reminders]) standIn.reset();
  resetStores();
});

import { configureGlobal } from 'fast-check';
import { NativeModules } from 'react-native';
import { disk, nativeStorage } from './fakeDisk';
import { seededRandom } from './seededRandom.cjs';

NativeModules.RNCAsyncStorage = nativeStorage;
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').getRandomValues }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: require('../app.json').expo }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-safe-area-context', () => {
  return require('react-native-safe-area-context/jest/mock').default;
});

configureGlobal({ seed: 11 });

beforeEach(() => {
  disk.wipe();
  Math.random = seededRandom(11);
});

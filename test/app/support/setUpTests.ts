import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';

import { resetApi } from './api';
import { resetDeviceLocation } from './location';
import { resetStores } from './stores';
import { NOW } from '../../support/conditionsFixtures';

jest.mock('zustand', () => jest.requireActual('./stores').zustandMock);

const consoleErrorSpy = jest.spyOn(console, 'error');

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  resetApi();
  resetDeviceLocation();
  resetStores();
  for (const entry of Paths.document.list()) entry.delete();
  await AsyncStorage.clear();
});

// React reports missing act() calls, and React Navigation unhandled actions, only as logs.
afterEach(() => expect(consoleErrorSpy).not.toHaveBeenCalled());

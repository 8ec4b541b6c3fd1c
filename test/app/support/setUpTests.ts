// Registers its hooks on load, so it cannot be a lazy import.
import '@testing-library/react-native';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { Dimensions } from 'react-native';

import { resetApi } from './api';
import { resetDeviceLocation } from './location';
import { resetStores } from './stores';
import { NOW } from '../../support/conditionsFixtures';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

jest.mock('zustand', () => jest.requireActual('./stores').zustandMock);

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The bottom sheet warns on each opening, because the test renderer has no native view handles.
const NO_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn.bind(console);
jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (message !== NO_HANDLE_WARNING) logWarning(message, ...details);
});

const consoleErrorSpy = jest.spyOn(console, 'error');

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  Dimensions.set({ window: PHONE_WINDOW });
  resetApi();
  resetDeviceLocation();
  resetStores();
  for (const entry of Paths.document.list()) entry.delete();
  await AsyncStorage.clear();
});

// React reports missing act() calls, and React Navigation unhandled actions, only as logs.
afterEach(() => expect(consoleErrorSpy).not.toHaveBeenCalled());

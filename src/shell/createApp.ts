import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import * as z from 'zod';

import { AppRoot } from './AppRoot';
import { type Adapters, setAdapters } from '../services/adapters';
import { setApiBaseUrl } from '../services/api/client';
import { configureConnectivity } from '../services/connectivity';

interface AppOptions extends Adapters {
  apiUrl: string;
}

/** Configures the app's services and returns its root component. */
export function createApp({ apiUrl, ...adapters }: AppOptions): ComponentType {
  void preventAutoHideAsync();
  // The app runs most schemas once, so compiling a parser for each costs more than it saves.
  z.config({ jitless: true });
  setApiBaseUrl(apiUrl);
  configureConnectivity(apiUrl);
  setAdapters(adapters);
  return AppRoot;
}

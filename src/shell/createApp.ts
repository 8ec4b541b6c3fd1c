import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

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
  setApiBaseUrl(apiUrl);
  configureConnectivity(apiUrl);
  setAdapters(adapters);
  return AppRoot;
}

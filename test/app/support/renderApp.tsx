import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { api } from './api';
import { advanceTime, readStorageEntries } from './device';
import { resetStores } from './stores';
import { APP_LINK_PREFIX } from '../../../core/schemas/auth';
import type { Adapters } from '../../../src/services/adapters';
import { createApp } from '../../../src/shell/createApp';
import { finishOnboarding, startSession } from '../../../src/store/sessionStore';

interface RenderOptions extends Adapters {
  /** Starts signed in to an account seeded with these options. Default: signed out. */
  account?: Parameters<typeof api.seedAccount>[0];
  /** The deep link path that starts the app, such as `boats`. */
  path?: string;
}

/** Resets the stores but not the storage, as the end of the app's process does. */
async function discardMemoryState() {
  const entries = await readStorageEntries();
  resetStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries);
}

/** Cold-starts the whole app against the fake API. */
export async function renderApp({ account, path, ...adapters }: RenderOptions = {}) {
  if (account) {
    const seeded = api.seedAccount(account);
    await startSession({ token: seeded.token, user: seeded.account.user });
    finishOnboarding();
  }
  await discardMemoryState();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? APP_LINK_PREFIX + path : null);

  const App = createApp({ apiUrl: 'https://api.example.com', ...adapters });
  render(<App />);
  // Startup renders twice: after reading the storage, and after reading the initial link.
  await advanceTime(0);
  await advanceTime(0);
}

export async function restartApp(options?: Omit<RenderOptions, 'account'>) {
  screen.unmount();
  await renderApp(options);
}

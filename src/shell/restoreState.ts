import { loadAsync } from 'expo-font';
import pTimeout from 'p-timeout';

import { useAccountStore } from '../store/accountStore';
import { updateClock, useClockStore } from '../store/clockStore';
import { useConditionsStore } from '../store/conditionsStore';
import { usePreferencesStore } from '../store/preferencesStore';
import { usePushStore } from '../store/pushStore';
import { useRouteStore } from '../store/routeStore';
import { clearOrphanedUserData, useSessionStore } from '../store/sessionStore';
import { useTripAlertStore } from '../store/tripAlertStore';
import { useTripStore } from '../store/tripStore';
import { FONT_ASSETS } from '../theme/typography';
import { ICON_FONT_ASSETS } from '../ui/Icon';

const PERSISTED_STORES = [
  useAccountStore,
  useClockStore,
  useConditionsStore,
  usePreferencesStore,
  usePushStore,
  useRouteStore,
  useSessionStore,
  useTripAlertStore,
  useTripStore,
];

const STORAGE_TIMEOUT_MS = 5000;
const FONT_TIMEOUT_MS = 2000;

/** Loads what the first screen needs from the device. Rejects when storage is unreadable. */
export async function restoreState(): Promise<void> {
  const fontLoading = loadFonts();
  const hydration = Promise.all(PERSISTED_STORES.map((store) => store.hydrate()));
  await Promise.all([pTimeout(hydration, { milliseconds: STORAGE_TIMEOUT_MS }), fontLoading]);
  clearOrphanedUserData();
  // The first render must see the cache's present age, not its age when the app last ran.
  updateClock();
}

async function loadFonts(): Promise<void> {
  try {
    await pTimeout(loadAsync({ ...FONT_ASSETS, ...ICON_FONT_ASSETS }), {
      milliseconds: FONT_TIMEOUT_MS,
    });
  } catch (error) {
    console.warn('Failed to load the bundled fonts; using the system font.', error);
  }
}

import { loadAsync } from 'expo-font';
import pTimeout from 'p-timeout';

import { hydrateStores } from '../store/createPersistedStore';
import { FONT_ASSETS } from '../theme/typography';

// Metro evaluates a module on first use. These stores must exist before they are hydrated.
import '../store/accountStore';
import '../store/preferencesStore';
import '../store/sessionStore';

const STORAGE_TIMEOUT_MS = 5000;
const FONT_TIMEOUT_MS = 2000;

/** Loads what the first screen needs from the device. Rejects when storage is unreadable. */
export async function restoreState(): Promise<void> {
  await Promise.all([pTimeout(hydrateStores(), { milliseconds: STORAGE_TIMEOUT_MS }), loadFonts()]);
}

async function loadFonts(): Promise<void> {
  try {
    await pTimeout(loadAsync(FONT_ASSETS), { milliseconds: FONT_TIMEOUT_MS });
  } catch (error) {
    console.warn('Failed to load the bundled fonts; using the system font.', error);
  }
}

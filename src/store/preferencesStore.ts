import * as z from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { type Appearance, APPEARANCES } from '../theme/palettes';

const preferencesSchema = z.object({ appearance: z.enum(APPEARANCES) });

/** Belongs to the device, so it survives sign-out. */
export const usePreferencesStore = createPersistedStore<z.infer<typeof preferencesSchema>>({
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initialState: { appearance: 'system' },
});

export function setAppearance(appearance: Appearance): void {
  usePreferencesStore.setState({ appearance });
}

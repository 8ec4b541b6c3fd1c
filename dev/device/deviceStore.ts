import * as z from 'zod';

import { createPersistedStore } from '../../src/store/createPersistedStore';

export const PUSH_PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

const deviceStateSchema = z.object({
  receipt: z.string().nullable(),
  pushPermission: z.enum(PUSH_PERMISSIONS),
  pushToken: z.string(),
});
type DeviceState = z.infer<typeof deviceStateSchema>;

/** What a phone's operating system keeps. It survives a restart and a sign-out. */
export const useDeviceStore = createPersistedStore<DeviceState>({
  name: 'fakeDevice',
  version: 1,
  schema: deviceStateSchema,
  initialState: {
    receipt: null,
    pushPermission: 'undetermined',
    pushToken: `sandbox-device-${Math.random().toString(36).slice(2)}`,
  },
});

const hydration = useDeviceStore.hydrate();

export async function readDeviceState(): Promise<DeviceState> {
  await hydration;
  return useDeviceStore.getState();
}

import * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from '../services/deviceStorage';

type PersistedStoreOptions<State> = {
  /** The storage key, without the app's prefix. */
  name: string;
  /** Increment it, and extend `migrate`, whenever `schema` stops accepting stored values. */
  version: number;
  /** Selects, encodes and validates the persisted fields. Other fields stay in memory. */
  schema: z.ZodType<Partial<State>>;
  initialState: State;
  /** Converts the stored JSON of `storedVersion` to the input of `schema`. */
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
  /** Makes `hydrate` reject when the storage read fails. */
  isEssential?: boolean;
};

type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Loads the stored value. It must resolve before the first write to the store. */
  hydrate: () => Promise<void>;
};

/** Creates a store that is saved on the device. A stored value that fails `schema` is ignored. */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
  migrate = (storedState) => storedState,
  isEssential = false,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `ramp-call.${name}`,
      version,
      migrate,
      storage: deviceStorage,
      skipHydration: true,
      partialize: (state) => z.encode(schema, state),
      merge: (storedState) => ({ ...initialState, ...schema.safeParse(storedState).data }),
    }),
  );

  async function hydrate(): Promise<void> {
    await store.persist.rehydrate();
    if (isEssential && !store.persist.hasHydrated()) {
      throw new Error(`Failed to read store "${name}" from device storage.`);
    }
  }

  return Object.assign(store, { hydrate });
}

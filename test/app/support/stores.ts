import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const stores: Zustand.StoreApi<unknown>[] = [];

function createTrackedStore(initializer: Zustand.StateCreator<unknown>) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

/** Zustand with a `create` that records each store for `resetStores`. */
export const zustandMock = {
  ...zustand,
  create: (initializer?: Zustand.StateCreator<unknown>) =>
    initializer ? createTrackedStore(initializer) : createTrackedStore,
};

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}

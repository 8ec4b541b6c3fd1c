import type { StoreApi } from 'zustand';

const resetCallbacks: (() => void)[] = [];

/** Marks `store` as belonging to the signed-in user, so that `clearUserData` resets it. */
export function registerUserStore<State>(store: StoreApi<State>): void {
  resetCallbacks.push(() => store.setState(store.getInitialState(), true));
}

/** Resets every registered store, which also overwrites its persisted value. */
export function clearUserData(): void {
  resetCallbacks.forEach((reset) => reset());
}

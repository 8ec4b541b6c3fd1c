import type * as z from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { registerUserStore } from './userData';
import {
  type Account,
  accountSchema,
  type AccountUpdate,
  accountUpdateSchema,
  type Favorite,
  userSchema,
} from '../../core/schemas/account';
import type { Boat, BoatInput } from '../../core/schemas/boat';
import * as accountApi from '../services/api/accountApi';
import { hasApiSession } from '../services/api/client';

const accountStateSchema = accountSchema.extend({
  user: userSchema.nullable(),
  /** Selections made on this device that the server has not confirmed. They override `user`'s. */
  localSelection: accountUpdateSchema,
});
type AccountState = z.infer<typeof accountStateSchema>;

export const useAccountStore = createPersistedStore<AccountState>({
  name: 'account',
  version: 1,
  schema: accountStateSchema,
  initialState: { user: null, boats: [], favorites: [], localSelection: {} },
  isEssential: true,
});
registerUserStore(useAccountStore);

/** Lets `refreshAccount` detect that its response predates a write. */
let writeCount = 0;

export function selectActiveBoat({ user, boats, localSelection }: AccountState): Boat | undefined {
  return (
    boats.find(({ id }) => id === localSelection.activeBoatId) ??
    boats.find(({ id }) => id === user?.activeBoatId) ??
    boats[0]
  );
}

export function selectActiveFavorite(state: AccountState): Favorite | undefined {
  const { user, favorites, localSelection } = state;
  return (
    favorites.find(({ launchId }) => launchId === localSelection.activeLaunchId) ??
    favorites.find(({ launchId }) => launchId === user?.activeLaunchId) ??
    favorites[0]
  );
}

export function selectIsSubscriber({ user }: AccountState): boolean {
  return user?.isPro ?? false;
}

function applyWrite(update: (state: AccountState) => Partial<AccountState>): void {
  writeCount += 1;
  useAccountStore.setState(update);
}

/** Stores the account that the server returned for a write. */
export function setAccount(account: Account): void {
  applyWrite(() => account);
}

/** Applies a lapse that the server reported by refusing a subscriber's request. */
export function clearSubscription(): void {
  applyWrite(({ user }) => ({ user: user && { ...user, isPro: false } }));
}

/** Never rejects: on failure the cached account stays in use. Does nothing when signed out. */
export async function refreshAccount(): Promise<void> {
  if (!hasApiSession()) return;
  const initialWriteCount = writeCount;
  const account = await accountApi.fetchAccount().catch(() => null);
  if (account && writeCount === initialWriteCount) useAccountStore.setState(account);
}

/**
 * Applies a selection immediately and sends it once. If the request fails, the selection stays on
 * this device, so that a refresh never brings back the verdicts of a boat that stayed at home.
 */
async function setSelection(field: keyof AccountUpdate, id: string): Promise<void> {
  useAccountStore.setState((state) => ({
    localSelection: { ...state.localSelection, [field]: id },
  }));
  const account = await accountApi.updateAccount({ [field]: id }).catch(() => null);
  if (!account) return;

  applyWrite(({ user, localSelection }) => {
    // Differs from `id` when the user selected again while the request was in flight.
    const latestId = localSelection[field] ?? user?.[field] ?? id;
    return {
      user: user && { ...user, [field]: id },
      localSelection: { ...localSelection, [field]: latestId === id ? undefined : latestId },
    };
  });
}

export function setActiveBoat(boatId: string): void {
  void setSelection('activeBoatId', boatId);
}

export function setActiveLaunch(launchId: string): void {
  void setSelection('activeLaunchId', launchId);
}

export async function addBoat(input: BoatInput): Promise<void> {
  const boat = await accountApi.createBoat(input);
  // A concurrent refresh may have delivered the boat already.
  applyWrite(({ boats }) => ({ boats: [...boats.filter(({ id }) => id !== boat.id), boat] }));
}

export async function updateBoat(boatId: string, input: BoatInput): Promise<void> {
  const updatedBoat = await accountApi.updateBoat(boatId, input);
  applyWrite(({ boats }) => ({
    boats: boats.map((boat) => (boat.id === boatId ? updatedBoat : boat)),
  }));
}

export async function deleteBoat(boatId: string): Promise<void> {
  setAccount(await accountApi.deleteBoat(boatId));
}

/** Saves the launch and makes it the active one. */
export async function saveFavorite(launchId: string): Promise<void> {
  const account = await accountApi.createFavorite(launchId);
  applyWrite(({ localSelection }) => ({
    ...account,
    localSelection: { ...localSelection, activeLaunchId: undefined },
  }));
}

export async function removeFavorite(launchId: string): Promise<void> {
  setAccount(await accountApi.deleteFavorite(launchId));
}

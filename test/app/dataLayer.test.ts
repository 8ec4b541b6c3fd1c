import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { api } from './support/api';
import { requestJson, sendRequest } from '../../src/services/api/client';
import {
  addBoat,
  refreshAccount,
  saveFavorite,
  selectActiveBoat,
  selectActiveFavorite,
  setActiveBoat,
  setActiveLaunch,
  useAccountStore,
} from '../../src/store/accountStore';
import { createPersistedStore } from '../../src/store/createPersistedStore';
import { startSession, useSessionStore } from '../../src/store/sessionStore';
import { CENTER_CONSOLE, SKIFF } from '../support/conditionsFixtures';

async function signIn(options: Parameters<typeof api.seedAccount>[0] = {}) {
  const { account, token } = api.seedAccount(options);
  await startSession({ token, user: account.user });
  return { account, token };
}

/** Runs `sendRequests` and returns a function that delivers the responses to its requests. */
async function deferResponses(sendRequests: () => unknown) {
  const resumeResponses = api.pauseResponses();
  sendRequests();
  await jest.advanceTimersByTimeAsync(0);
  const resumeLaterResponses = api.pauseResponses();
  resumeLaterResponses();
  return async () => {
    await jest.advanceTimersByTimeAsync(0);
    resumeResponses();
    await jest.advanceTimersByTimeAsync(0);
  };
}

const getActiveBoatId = () => selectActiveBoat(useAccountStore.getState())?.id;

describe('account store', () => {
  it('ignores a refresh that predates a write', async () => {
    await signIn();
    const deliverRefresh = await deferResponses(refreshAccount);
    await addBoat(SKIFF);
    await deliverRefresh();
    expect(useAccountStore.getState().boats).toHaveLength(1);
  });

  it('keeps the latest selection when responses arrive out of order', async () => {
    await signIn({ boats: [SKIFF, CENTER_CONSOLE] });
    const deliverFirstResponse = await deferResponses(() => setActiveBoat(CENTER_CONSOLE.id));
    setActiveBoat(SKIFF.id);
    await deliverFirstResponse();
    expect(getActiveBoatId()).toBe(SKIFF.id);
  });

  it("follows another device's selection after its own was confirmed", async () => {
    const { account } = await signIn({ boats: [SKIFF, CENTER_CONSOLE] });
    setActiveBoat(CENTER_CONSOLE.id);
    await jest.advanceTimersByTimeAsync(0);
    account.user.activeBoatId = SKIFF.id;
    await refreshAccount();
    expect(getActiveBoatId()).toBe(SKIFF.id);
  });

  it('activates a saved launch in place of one selected offline', async () => {
    await signIn({ favoriteIds: ['fl-vilano-ramp', 'md-truxtun-park'] });
    api.setFault('offline');
    setActiveLaunch('md-truxtun-park');
    await jest.advanceTimersByTimeAsync(0);
    api.setFault(null);
    await saveFavorite('fl-lighthouse-park');
    expect(selectActiveFavorite(useAccountStore.getState())?.launchId).toBe('fl-lighthouse-park');
  });
});

describe('API client', () => {
  it("ignores a 401 for a previous session's token", async () => {
    await signIn();
    api.revokeSessions();
    const deliverUnauthorized = await deferResponses(refreshAccount);
    const { token } = await signIn({ email: 'mate@example.com' });
    await deliverUnauthorized();
    expect(useSessionStore.getState().token).toBe(token);
  });

  it('does not report an expired session for a 401 without a token', async () => {
    await expect(sendRequest({ url: '/account' })).rejects.toMatchObject({ status: 401 });
    expect(useSessionStore.getState().hasSessionExpired).toBe(false);
  });

  it('rejects a body that fails the schema', async () => {
    const request = requestJson(z.string(), { url: '/launches/fl-vilano-ramp' });
    await expect(request).rejects.toMatchObject({ code: 'bad_response' });
  });
});

describe('persisted store', () => {
  const options = {
    name: 'counter',
    version: 2,
    schema: z.object({ count: z.number() }),
    initialState: { count: 0 },
  };

  it('migrates a value that an earlier version stored', async () => {
    await AsyncStorage.setItem('ramp-call.counter', '{"version":1,"state":7}');
    const store = createPersistedStore({ ...options, migrate: (count) => ({ count }) });
    await store.hydrate();
    expect(store.getState()).toEqual({ count: 7 });
  });

  it('rejects hydration of an essential store when the read fails', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Disk I/O error.'));
    const store = createPersistedStore({ ...options, isEssential: true });
    await expect(store.hydrate()).rejects.toThrow('Failed to read store "counter"');
  });
});

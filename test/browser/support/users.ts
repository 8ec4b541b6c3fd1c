import type { Page } from '@playwright/test';

import { createApiClients, PASSWORD, SKIFF_INPUT } from '../../support/apiClient';

export interface UserOptions {
  /** The first becomes the active boat. Default: a 16 ft skiff. */
  boats?: (typeof SKIFF_INPUT)[];
  /** The last becomes the active launch. Default: Vilano Ramp. */
  launchIds?: string[];
  /** Makes the user a subscriber. */
  receipt?: string;
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export async function createUser(
  apiUrl: string,
  { boats = [SKIFF_INPUT], launchIds = ['fl-vilano-ramp'], receipt }: UserOptions = {},
) {
  const user = await createApiClients({ baseURL: apiUrl }).signUp();
  const config = { validateStatus: (status: number) => status < 300 };
  for (const boat of boats) await user.client.post('/boats', boat, config);
  for (const launchId of launchIds) await user.client.put(`/favorites/${launchId}`, {}, config);
  if (receipt) await user.client.put('/account/subscription', { receipt }, config);

  const { data: account } = await user.client.get('/account', config);
  return { ...user, password: PASSWORD, account };
}

/** Writes what the app stores at sign-in, once, so that a later sign-out survives a reload. */
export async function storeSession(page: Page, { token, account }: TestUser) {
  const statesByKey = {
    'ramp-call.session': {
      token,
      isVisitor: false,
      onboardingStep: null,
      hasAcknowledgedNotice: true,
    },
    'ramp-call.account': { ...account, localSelection: {} },
  };

  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate((entries) => {
    for (const [key, state] of entries) {
      localStorage.setItem(key, JSON.stringify({ state, version: 1 }));
    }
  }, Object.entries(statesByKey));
}

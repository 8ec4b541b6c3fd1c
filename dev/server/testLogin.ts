import { create } from 'axios';

import type { BoatInput } from '../../core/schemas/boat';

export const TEST_LOGIN = { email: 'skipper@example.com', password: 'fair winds' };

const BOATS: BoatInput[] = [
  { name: 'Mudminnow', lengthFt: 16, hull: 'skiff' },
  { name: 'Second Wind', lengthFt: 24, hull: 'center_console' },
];

/** The last one saved becomes the active launch. */
const FAVORITE_LAUNCH_IDS = ['oh-shelby-street-ramp', 'md-truxtun-park', 'fl-vilano-ramp'];

const ACCOUNT_EXISTS_STATUS = 409;

/** Creates the test login through the public API, unless an earlier run did. */
export async function ensureTestLogin(apiUrl: string): Promise<void> {
  const httpClient = create({ baseURL: apiUrl, proxy: false });
  const signUp = await httpClient.post<{ token: string }>('/auth/sign-up', TEST_LOGIN, {
    validateStatus: (status) => status === 200 || status === ACCOUNT_EXISTS_STATUS,
  });
  if (signUp.status === ACCOUNT_EXISTS_STATUS) return;

  const headers = { Authorization: `Bearer ${signUp.data.token}` };
  for (const boat of BOATS) await httpClient.post('/boats', boat, { headers });
  for (const id of FAVORITE_LAUNCH_IDS) await httpClient.put(`/favorites/${id}`, {}, { headers });
}

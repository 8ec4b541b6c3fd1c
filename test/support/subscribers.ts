import { randomUUID } from 'node:crypto';

import { SKIFF_INPUT } from './apiClient';
import type { TestServer } from './testServer';

export const LAUNCH_ID = 'fl-vilano-ramp';

/** Signs up a user with a monthly subscription, a 16 ft skiff and a push token. */
export async function signUpSubscriber(server: TestServer) {
  const user = await server.signUp();
  const receipt = server.store.createPurchase('monthly');
  const pushToken = randomUUID();
  await user.client.put('/account/subscription', { receipt });
  await user.client.put('/account/push-token', { pushToken });
  const { data: boat } = await user.client.post('/boats', SKIFF_INPUT);

  return {
    ...user,
    receipt,
    boat,
    startTrip: (fields = {}) =>
      user.client.post('/trips', { launchId: LAUNCH_ID, boatId: boat.id, ...fields }),
    getTrip: async () => (await user.client.get('/trips/latest')).data.trip,
    listPushes: () => server.push.messages.filter((message) => message.pushToken === pushToken),
  };
}

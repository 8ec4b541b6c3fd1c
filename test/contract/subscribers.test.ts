import { expect, test } from 'vitest';

import { describeContract } from './describeContract';
import { outlookResponseSchema } from '../../core/schemas/status';
import { latestTripSchema, tripSchema } from '../../core/schemas/trip';
import { HOUR_MS } from '../../core/time/durations';
import { SKIFF_INPUT } from '../support/apiClient';

const LAUNCH_ID = 'md-truxtun-park';
const OUTLOOK_PATH = `/launches/${LAUNCH_ID}/outlook`;
const ROUTE = { launchId: LAUNCH_ID, waterwayIds: ['annapolis-severn', 'annapolis-bay'] };

describeContract('subscribers', (api) => {
  async function createUser(receipt?: string) {
    const { client } = await api.signUp();
    if (receipt) await client.put('/account/subscription', { receipt });
    const { data: boat } = await client.post('/boats', SKIFF_INPUT);
    const startTrip = (fields = {}) =>
      client.post('/trips', { launchId: LAUNCH_ID, boatId: boat.id, ...fields });
    return { client, startTrip };
  }
  const createSubscriber = () => createUser(api.createPurchase());

  test('a valid receipt makes the user a subscriber', async () => {
    const { client } = await api.signUp();
    const { data } = await client.put('/account/subscription', { receipt: api.createPurchase() });

    expect(data.user.isPro).toBe(true);
  });

  test('an unknown receipt is rejected', async () => {
    const { client } = await api.signUp();
    const response = await client.put('/account/subscription', { receipt: 'unknown' });

    expect(response).toMatchObject({ status: 400, data: { code: 'invalid_receipt' } });
  });

  test("another account's receipt is rejected", async () => {
    const receipt = api.createPurchase();
    await createUser(receipt);
    const { client } = await api.signUp();
    const response = await client.put('/account/subscription', { receipt });

    expect(response).toMatchObject({ status: 409, data: { code: 'receipt_in_use' } });
  });

  test('a free user is refused the outlook, routes and trips', async () => {
    const { client, startTrip } = await createUser();
    const responses = await Promise.all([
      client.get(OUTLOOK_PATH),
      client.get('/routes'),
      client.post('/routes', ROUTE),
      startTrip(),
    ]);

    expect(responses).toMatchObject(
      Array(4).fill({ status: 403, data: { code: 'subscription_required' } }),
    );
  });

  test('the outlook has seven days', async () => {
    const { client } = await createSubscriber();

    expect(outlookResponseSchema.parse((await client.get(OUTLOOK_PATH)).data).days).toHaveLength(7);
  });

  test('a route that is saved twice is stored once', async () => {
    const { client } = await createSubscriber();
    await client.post('/routes', ROUTE);
    await client.post('/routes', ROUTE);

    expect((await client.get('/routes')).data.routes).toMatchObject([ROUTE]);
  });

  test("a route through another launch's waterways is rejected", async () => {
    const { client } = await createSubscriber();

    expect((await client.post('/routes', { ...ROUTE, launchId: 'fl-vilano-ramp' })).status).toBe(
      400,
    );
  });

  test('a route can be deleted once', async () => {
    const { client } = await createSubscriber();
    const path = `/routes/${(await client.post('/routes', ROUTE)).data.id}`;

    expect([(await client.delete(path)).status, (await client.delete(path)).status]).toEqual([
      204, 404,
    ]);
  });

  test('a trip lasts 4 hours by default', async () => {
    const { startTrip } = await createSubscriber();
    const { startAt, endBy } = tripSchema.parse((await startTrip()).data);

    expect(endBy - startAt).toBe(4 * HOUR_MS);
  });

  test('a second active trip is rejected', async () => {
    const { startTrip } = await createSubscriber();
    await startTrip();

    expect(await startTrip()).toMatchObject({ status: 409, data: { code: 'trip_active' } });
  });

  test('a stopped trip remains the latest one', async () => {
    const { client, startTrip } = await createSubscriber();
    const { id } = (await startTrip()).data;
    await client.post(`/trips/${id}/stop`);

    expect((await client.get('/trips/latest')).data.trip).toMatchObject({ id, state: 'ended' });
  });

  test("the latest trip comes with the server's time", async () => {
    const { client } = await api.signUp();
    api.clock.advanceTime(HOUR_MS);
    const requestedAt = api.clock.now();
    const { serverTime } = latestTripSchema.parse((await client.get('/trips/latest')).data);

    expect(serverTime).toBeGreaterThanOrEqual(requestedAt);
    expect(serverTime).toBeLessThanOrEqual(api.clock.now());
  });
});

import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { refreshEntitlements } from '../../../server/billing/refreshEntitlements';
import { LAUNCH_ID, signUpSubscriber } from '../../support/subscribers';
import { startServerInstance, startTestServer } from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => server.store.setOutage(false));

const ROUTE = {
  launchId: LAUNCH_ID,
  waterwayIds: ['st-augustine-tolomato', 'st-augustine-nearshore'],
};

async function getIsPro({ client }) {
  return (await client.get('/account')).data.user.isPro;
}

async function refreshAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await refreshEntitlements(server.context);
}

async function redeemAsNewUser(receipt, instance = server) {
  const user = await instance.signUp();
  const { status, data } = await user.client.put('/account/subscription', { receipt });
  return { status, code: data.code, isPro: await getIsPro(user) };
}

describe('a receipt', () => {
  test('unlocks the subscription when the store verifies it', async () => {
    expect(await redeemAsNewUser(server.store.createPurchase('annual'))).toEqual({
      status: 200,
      isPro: true,
    });
  });

  test('can be restored by its own account', async () => {
    const { client, receipt } = await signUpSubscriber(server);
    expect((await client.put('/account/subscription', { receipt })).data.user.isPro).toBe(true);
  });

  test('unlocks nothing when forged', async () => {
    expect(await redeemAsNewUser('sandbox-forged')).toEqual({
      status: 400,
      code: 'invalid_receipt',
      isPro: false,
    });
  });

  test('unlocks nothing when expired', async () => {
    const receipt = server.store.createPurchase('monthly');
    server.clock.advanceTime(30 * DAY_MS);
    expect(await redeemAsNewUser(receipt)).toEqual({
      status: 400,
      code: 'invalid_receipt',
      isPro: false,
    });
  });

  test('unlocks nothing for a second account', async () => {
    const { receipt } = await signUpSubscriber(server);
    expect(await redeemAsNewUser(receipt)).toEqual({
      status: 409,
      code: 'receipt_in_use',
      isPro: false,
    });
  });

  test('unlocks one of several accounts that redeem it at once', async () => {
    const receipt = server.store.createPurchase('monthly');
    const results = await Promise.all(Array.from({ length: 5 }, () => redeemAsNewUser(receipt)));
    expect(results.filter(({ isPro }) => isPro)).toHaveLength(1);
  });

  test('gets a retryable error during a store outage', async () => {
    server.store.setOutage(true);
    expect(await redeemAsNewUser(server.store.createPurchase('monthly'))).toEqual({
      status: 503,
      code: 'billing_unavailable',
      isPro: false,
    });
  });

  test('from the sandbox unlocks nothing on a server without a verifier, as in production', async () => {
    const instance = await startServerInstance(server, { receiptVerifier: undefined });
    onTestFinished(() => instance.close());
    expect(await redeemAsNewUser(server.store.createPurchase('monthly'), instance)).toEqual({
      status: 403,
      code: 'subscriptions_unavailable',
      isPro: false,
    });
  });
});

describe('a free user', () => {
  test.each([
    ['GET', `/launches/${LAUNCH_ID}/outlook`, undefined],
    ['GET', `/launches/${LAUNCH_ID}/camera`, undefined],
    ['GET', '/routes', undefined],
    ['POST', '/routes', ROUTE],
    ['POST', '/trips', { launchId: LAUNCH_ID, boatId: crypto.randomUUID() }],
  ])('gets 403 from %s %s', async (method, url, data) => {
    const { client } = await server.signUp();
    expect(await client.request({ method, url, data })).toMatchObject({
      status: 403,
      data: { code: 'subscription_required' },
    });
  });

  test('cannot set isPro', async () => {
    const user = await server.signUp();
    await user.client.patch('/account', { isPro: true });
    expect(await getIsPro(user)).toBe(false);
  });
});

describe('a subscription', () => {
  test('continues when the store renewed it', async () => {
    const user = await signUpSubscriber(server);
    server.store.renewPurchase(user.receipt, 'monthly');
    await refreshAfter(45 * DAY_MS);
    expect(await getIsPro(user)).toBe(true);
  });

  test('lapses at the end of its period', async () => {
    const user = await signUpSubscriber(server);
    await refreshAfter(30 * DAY_MS);
    expect(await getIsPro(user)).toBe(false);
  });

  test('lapses within a day of a refund', async () => {
    const user = await signUpSubscriber(server);
    server.store.expireAllPurchases();
    await refreshAfter(DAY_MS);
    expect(await getIsPro(user)).toBe(false);
  });

  test('does not lapse until a store outage ends', async () => {
    const user = await signUpSubscriber(server);
    server.store.setOutage(true);
    await refreshAfter(35 * DAY_MS);
    expect(await getIsPro(user)).toBe(true);

    server.store.setOutage(false);
    await refreshAfter(HOUR_MS);
    expect(await getIsPro(user)).toBe(false);
  });

  test('survives a lapse check that began before the user resubscribed', async () => {
    const user = await signUpSubscriber(server);
    server.clock.advanceTime(30 * DAY_MS);
    async function verifyReceipt(receipt) {
      if (receipt === user.receipt) {
        server.store.renewPurchase(receipt, 'monthly');
        await user.client.put('/account/subscription', { receipt });
      }
      return null;
    }
    await refreshEntitlements({ ...server.context, receiptVerifier: { verifyReceipt } });
    expect(await getIsPro(user)).toBe(true);
  });

  test('is left to the next run when the store has used up the time of this one', async () => {
    await Promise.all(Array.from({ length: 5 }, () => signUpSubscriber(server)));
    server.clock.advanceTime(DAY_MS);
    const verifyReceipt = vi.fn((receipt) => {
      server.clock.advanceTime(MINUTE_MS);
      return server.store.verifyReceipt(receipt);
    });
    await refreshEntitlements({ ...server.context, receiptVerifier: { verifyReceipt } });
    expect(verifyReceipt.mock.calls.length).toBeLessThan(5);
  });

  test('keeps saved routes across a lapse', async () => {
    const { client } = await signUpSubscriber(server);
    await client.post('/routes', ROUTE);
    await refreshAfter(30 * DAY_MS);
    await client.put('/account/subscription', { receipt: server.store.createPurchase('annual') });
    expect((await client.get('/routes')).data.routes).toMatchObject([ROUTE]);
  });
});

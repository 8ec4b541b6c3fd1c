import { describe, expect, test } from 'vitest';

import { setUpTripServer } from './setUpTripServer';
import { DAY_MS, HOUR_MS } from '../../../core/time/durations';
import { refreshEntitlements } from '../../../server/billing/refreshEntitlements';
import { findTablesContaining } from '../../support/database';
import { signUpSubscriber } from '../../support/subscribers';

const { server, startUserTrip, runTaskAfter } = await setUpTripServer();
const STOPPED_TITLE = 'Trip monitoring has stopped';

describe('starting a trip', () => {
  test('defaults to four hours', async () => {
    const { trip } = await startUserTrip();
    expect(Date.parse(trip.endBy) - Date.parse(trip.startAt)).toBe(4 * HOUR_MS);
  });

  test("reports each waterway's verdict and the worst", async () => {
    server.noaa.setWeather({ waveFt: 2.5 });
    expect((await startUserTrip()).trip).toMatchObject({
      state: 'active',
      lastVerdict: 'nogo',
      waterways: [
        { title: 'Intracoastal', verdict: 'go' },
        { title: 'River', verdict: 'go' },
        { title: 'Nearshore', verdict: 'nogo' },
      ],
    });
  });

  test.each([
    [14, 400],
    [720, 201],
    [721, 400],
  ])('with a duration of %d minutes answers %d', async (durationMinutes, expectedStatus) => {
    const user = await signUpSubscriber(server);
    expect((await user.startTrip({ durationMinutes })).status).toBe(expectedStatus);
  });

  test('succeeds once among simultaneous requests', async () => {
    const user = await signUpSubscriber(server);
    const responses = await Promise.all([user.startTrip(), user.startTrip(), user.startTrip()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('succeeds as soon as the previous trip is past its end', async () => {
    const user = await startUserTrip();
    server.clock.advanceTime(4 * HOUR_MS);
    expect((await user.startTrip()).status).toBe(201);
  });
});

describe('a trip', () => {
  test('ends on Stop and sends nothing afterwards', async () => {
    const user = await startUserTrip();
    await user.client.post(`/trips/${user.trip.id}/stop`);
    server.noaa.setWeather({ windKt: 35 });
    await runTaskAfter(5);
    expect([(await user.getTrip()).state, user.listPushTitles()]).toEqual(['ended', []]);
  });

  test('expires at its end with one notice', async () => {
    const user = await startUserTrip({ durationMinutes: 60 });
    await runTaskAfter(60);
    await runTaskAfter(5);
    expect([(await user.getTrip()).state, user.listPushTitles()]).toEqual([
      'expired',
      [STOPPED_TITLE],
    ]);
  });

  test('ends with a notice when the subscription lapses', async () => {
    const user = await signUpSubscriber(server);
    server.clock.advanceTime(30 * DAY_MS - HOUR_MS);
    await user.startTrip();
    server.clock.advanceTime(HOUR_MS);
    await refreshEntitlements(server.context);
    await runTaskAfter(1);
    expect((await user.getTrip()).state).toBe('ended');
    expect(user.listPushes()).toMatchObject([
      { title: STOPPED_TITLE, body: expect.stringContaining('subscription') },
    ]);
  });

  test('ends with a notice when its boat is deleted', async () => {
    const user = await startUserTrip();
    await user.client.delete(`/boats/${user.boat.id}`);
    await runTaskAfter(1);
    expect([(await user.getTrip()).state, user.listPushTitles()]).toEqual([
      'ended',
      [STOPPED_TITLE],
    ]);
  });

  test('ends with a notice when its launch leaves the catalog', async () => {
    const user = await startUserTrip();
    await server.context.db.updateTable('trips').set({ launch_id: 'removed' }).execute();
    await runTaskAfter(1);
    expect([(await user.getTrip()).state, user.listPushTitles()]).toEqual([
      'ended',
      [STOPPED_TITLE],
    ]);
  });

  test('leaves no row and sends no queued alert when the account is deleted', async () => {
    const user = await startUserTrip();
    server.push.setOutage(true);
    server.noaa.setWeather({ windKt: 35 });
    await runTaskAfter(5);
    const { lastAlert } = await user.getTrip();

    await user.client.delete('/account');
    server.push.setOutage(false);
    await runTaskAfter(5);

    expect(
      await findTablesContaining(server.databaseUrl, [
        user.id,
        user.receipt,
        user.trip.id,
        lastAlert.id,
      ]),
    ).toEqual([]);
    expect(user.listPushes()).toEqual([]);
  });
});

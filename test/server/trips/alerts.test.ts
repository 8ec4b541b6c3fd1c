import { setTimeout } from 'node:timers/promises';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { setUpTripServer } from './setUpTripServer';
import { MINUTE_MS, SECOND_MS } from '../../../core/time/durations';
import { deliverAlerts } from '../../../server/trips/deliverAlerts';
import { monitorTrips } from '../../../server/trips/monitorTrips';
import { LAUNCH_ID } from '../../support/subscribers';
import { startTcpProxy } from '../../support/tcpProxy';
import { startServerInstance } from '../../support/testServer';

const { server, startUserTrip, runTaskAfter } = await setUpTripServer();
const CAUTION_TITLE = 'Now Caution on the ocean';

async function checkWithWinds(...speedsKt) {
  for (const windKt of speedsKt) {
    server.noaa.setWeather({ windKt });
    await runTaskAfter(5);
  }
}

describe('weather', () => {
  test.each([
    ['Go to Caution pushes once', 8, [18, 18, 18], [CAUTION_TITLE]],
    ['Go to No-go pushes once', 8, [31, 31], ['Now No-go on the Intracoastal']],
    [
      'worsening inside pushes while the ocean is already No-go',
      26,
      [31],
      ['Now No-go on the Intracoastal'],
    ],
    ['oscillating wind pushes once', 15.8, [16.2, 15.8, 16.2, 15.8, 16.2], [CAUTION_TITLE]],
    ['an improvement does not push', 31, [18, 8], []],
  ])('%s', async (_description, initialWindKt, speedsKt, expectedTitles) => {
    server.noaa.setWeather({ windKt: initialWindKt });
    const user = await startUserTrip();
    await checkWithWinds(...speedsKt);
    expect(user.listPushTitles()).toEqual(expectedTitles);
  });

  test('lost readings push one notice', async () => {
    const user = await startUserTrip();
    server.noaa.setWeather({ windKt: null, gustKt: null });
    await runTaskAfter(5);
    await runTaskAfter(5);
    expect(user.listPushTitles()).toEqual([expect.stringMatching(/read/i)]);
  });

  test('a change just after a fetch that the next check reuses is pushed within 15 minutes', async () => {
    const user = await startUserTrip();
    server.clock.advanceTime(MINUTE_MS / 2);
    await server.context.conditions.clearCache();
    await server.visitor.get(`/launches/${LAUNCH_ID}/status`);
    server.noaa.setWeather({ windKt: 18 });
    const changedAt = server.clock.now();

    await runTaskAfter(4.5);
    expect(user.listPushes()).toEqual([]);
    for (let minute = 0; minute < 5; minute += 1) await runTaskAfter(1);

    expect(user.listPushTitles()).toEqual([CAUTION_TITLE]);
    expect(user.listPushes()[0].sentAt - changedAt).toBeLessThan(15 * MINUTE_MS);
  });
});

describe('a warning', () => {
  test('pushes when it is new, and not when it is re-issued', async () => {
    const user = await startUserTrip();
    const eventNumber = server.noaa.issueAlert({ event: 'Small Craft Advisory' });
    await runTaskAfter(5);
    server.noaa.reissueAlert(eventNumber);
    await runTaskAfter(5);
    expect(user.listPushes()).toMatchObject([
      { body: expect.stringContaining('Small Craft Advisory') },
    ]);
  });

  test('pushes at the same check when the provider answers too slowly for a route', async () => {
    const proxy = await startTcpProxy(server.noaa.environment.NWS_URL);
    onTestFinished(proxy.close);
    const slowServer = await startServerInstance(server, { environment: { NWS_URL: proxy.url } });
    onTestFinished(() => slowServer.close());
    const user = await startUserTrip();
    server.noaa.issueAlert({ event: 'Special Marine Warning' });
    server.clock.advanceTime(5 * MINUTE_MS);

    proxy.setPaused(true);
    const run = monitorTrips(slowServer.context);
    await setTimeout(4 * SECOND_MS);
    proxy.setPaused(false);
    await run;

    expect(user.listPushes()).toHaveLength(1);
  });

  test('does not push when it was in force at the start', async () => {
    server.noaa.issueAlert({ event: 'Small Craft Advisory' });
    const user = await startUserTrip();
    await runTaskAfter(5);
    expect(user.listPushes()).toEqual([]);
  });
});

describe('delivery', () => {
  test('retries a failed push at the next run', async () => {
    const user = await startUserTrip();
    server.push.setOutage(true);
    await checkWithWinds(18);
    server.push.setOutage(false);
    await runTaskAfter(1);
    await runTaskAfter(1);
    expect(user.listPushTitles()).toEqual([CAUTION_TITLE]);
  });

  test('keeps the order of delayed alerts', async () => {
    const user = await startUserTrip();
    server.push.setOutage(true);
    await checkWithWinds(18, 26);
    server.push.setOutage(false);
    await runTaskAfter(1);
    expect(user.listPushTitles()).toEqual([CAUTION_TITLE, 'Now No-go on the ocean']);
  });

  test('holds an alert until the retry of an earlier one', async () => {
    const user = await startUserTrip();
    server.push.setOutage(true);
    await checkWithWinds(18);
    await runTaskAfter(4.4);
    server.push.setOutage(false);
    server.noaa.setWeather({ windKt: 26 });
    await runTaskAfter(0.6);
    await runTaskAfter(1);
    expect(user.listPushTitles()).toEqual([CAUTION_TITLE, 'Now No-go on the ocean']);
  });

  test('does not wait for the check of another launch', async () => {
    const user = await startUserTrip();
    await startUserTrip({ launchId: 'md-truxtun-park' });
    server.noaa.setWeather({ windKt: 18 });
    server.clock.advanceTime(5 * MINUTE_MS);
    const { conditions } = server.context;
    let resumeOtherLaunch;
    const resumed = new Promise((resolve) => (resumeOtherLaunch = resolve));
    async function loadConditions(launch, options) {
      if (launch.id !== LAUNCH_ID) await resumed;
      return conditions.loadConditions(launch, options);
    }

    const run = monitorTrips({ ...server.context, conditions: { ...conditions, loadConditions } });
    onTestFinished(() => {
      resumeOtherLaunch();
      return run;
    });

    await expect.poll(user.listPushTitles, { timeout: 10_000 }).toEqual([CAUTION_TITLE]);
  });

  test('leaves a backlog to the next run when the push service hangs', async () => {
    const { db } = server.context;
    await startUserTrip();
    server.push.setOutage(true);
    await checkWithWinds(18);
    const delivery = await db
      .selectFrom('alert_deliveries')
      .select(['alert_id', 'token_hash', 'next_attempt_at'])
      .executeTakeFirstOrThrow();
    await db.insertInto('alert_deliveries').values(new Array(1000).fill(delivery)).execute();
    server.clock.advanceTime(MINUTE_MS);
    const sendPush = vi
      .fn(async () => {})
      .mockImplementationOnce(async () => server.clock.advanceTime(MINUTE_MS));

    await deliverAlerts({ ...server.context, pushSender: { sendPush } });

    expect(sendPush).toHaveBeenCalledTimes(500);
  });

  test('skips a device that has signed out', async () => {
    const user = await startUserTrip();
    await user.client.post('/auth/sign-out');
    await checkWithWinds(18);
    expect(user.listPushes()).toEqual([]);
  });

  test('exposes the alert on the trip, for an app without push', async () => {
    const user = await startUserTrip();
    await checkWithWinds(18);
    expect(await user.getTrip()).toMatchObject({
      lastVerdict: 'caution',
      lastAlert: { title: CAUTION_TITLE },
    });
  });

  test('sends one push per trip when two servers check at once', async () => {
    const secondServer = await startServerInstance(server);
    onTestFinished(() => secondServer.close());
    const users = await Promise.all([startUserTrip(), startUserTrip(), startUserTrip()]);
    server.noaa.setWeather({ windKt: 18 });
    server.clock.advanceTime(5 * MINUTE_MS);

    await Promise.all([monitorTrips(server.context), monitorTrips(secondServer.context)]);
    await runTaskAfter(1);

    expect(users.map((user) => user.listPushes().length)).toEqual([1, 1, 1]);
  });
});

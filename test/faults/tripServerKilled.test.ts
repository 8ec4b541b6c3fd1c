import { expect, onTestFinished, test, vi } from 'vitest';

import { MINUTE_MS } from '../../core/time/durations';
import { createDrivableClock } from '../../dev/drivableClock';
import { enqueueTripTask } from '../../dev/server/runTripTask';
import { openDatabase } from '../../server/db/database';
import { spawnServer } from '../support/serverProcess';
import { signUpSubscriber } from '../support/subscribers';
import { startServerInstance, startTestServices } from '../support/testServer';

const WAIT_OPTIONS = { timeout: 25_000 };

/** Uses a server that stops afterwards, so that it cannot take the trip's job. */
async function startTrip(services) {
  const server = await startServerInstance(services);
  const user = await signUpSubscriber({ ...services, ...server });
  await user.startTrip();
  await server.close();
  return user;
}

test('a second server alerts once after the first is killed in the middle of a check', async () => {
  // The spawned server uses the system clock, by which this trip is due for a check.
  const services = await startTestServices(createDrivableClock(Date.now() - 6 * MINUTE_MS));
  onTestFinished(() => services.close());
  const db = openDatabase(services.databaseUrl, console);
  onTestFinished(() => db.destroy());
  const user = await startTrip(services);
  const { noaa, clock } = services;
  noaa.setWeather({ windKt: 31 });
  noaa.setFault('ndbc', 'hang');
  const initialRequestCount = noaa.getRequestCount('ndbc');

  await enqueueTripTask(db);
  const firstServer = spawnServer(services.environment);
  onTestFinished(() => firstServer.kill('SIGKILL'));
  await vi.waitUntil(() => noaa.getRequestCount('ndbc') > initialRequestCount, WAIT_OPTIONS);
  await firstServer.kill('SIGKILL');

  noaa.setFault('ndbc', null);
  clock.advanceTime(7 * MINUTE_MS);
  const secondServer = await startServerInstance(services);
  onTestFinished(() => secondServer.close());
  await enqueueTripTask(db);

  await expect.poll(user.listPushes, WAIT_OPTIONS).toHaveLength(1);
  expect(await db.selectFrom('trip_alerts').select('id').execute()).toHaveLength(1);
}, 60_000);

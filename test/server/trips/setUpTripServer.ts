import { afterAll, beforeEach } from 'vitest';

import { MINUTE_MS } from '../../../core/time/durations';
import { runTripTask } from '../../../dev/server/runTripTask';
import { signUpSubscriber } from '../../support/subscribers';
import { startTestServer } from '../../support/testServer';

/** Starts a server for one test file, and resets it to calm weather and no trips before each test. */
export async function setUpTripServer() {
  const server = await startTestServer();
  afterAll(() => server.close());
  beforeEach(async () => {
    await server.context.db.deleteFrom('trips').execute();
    server.noaa.setScenario('calm');
    server.push.setOutage(false);
    await server.context.conditions.clearCache();
  });

  /** Signs up a subscriber and starts their trip. */
  async function startUserTrip(fields = {}) {
    const user = await signUpSubscriber(server);
    const { data: trip } = await user.startTrip(fields);
    return { ...user, trip, listPushTitles: () => user.listPushes().map(({ title }) => title) };
  }

  async function runTaskAfter(minutes) {
    server.clock.advanceTime(minutes * MINUTE_MS);
    await runTripTask(server.context.db);
  }

  return { server, startUserTrip, runTaskAfter };
}

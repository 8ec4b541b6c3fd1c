import { test as base, expect } from '@playwright/test';

import { createUser, storeSession, type TestUser, type UserOptions } from './users';
import { createDrivableClock } from '../../../dev/drivableClock';
import { startDevServer, type DevServer } from '../../../dev/server/startDevServer';
import { createTestDatabase } from '../../support/database';

/** A Saturday morning in St. Augustine. */
export const DEFAULT_START_TIME = Date.parse('2027-06-12T08:00:00-04:00');

interface Fixtures {
  /** The initial time of the server's and the browser's clocks. Set it with `test.use`. */
  startTime: number;
  /** This test's own server, database, fake NOAA (`calm` scenario) and mail inbox. */
  backend: DevServer & { databaseUrl: string };
  /** Creates an account through the API and opens the app signed in to it. */
  signIn: (options?: UserOptions & { path?: string }) => Promise<TestUser>;
  /** Moves both clocks forward. Each of the page's due timers fires once. */
  advanceTime: (durationMs: number) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  startTime: [DEFAULT_START_TIME, { option: true }],

  baseURL: process.env.TEST_APP_URL,

  backend: async ({ baseURL, startTime }, provide) => {
    const database = await createTestDatabase();
    try {
      const devServer = await startDevServer({
        environment: { DATABASE_URL: database.url, PUBLIC_URL: baseURL, LOG_LEVEL: 'error' },
        clock: createDrivableClock(startTime),
      });
      devServer.noaa.setScenario('calm');
      await provide({ ...devServer, databaseUrl: database.url });
      await devServer.close();
    } finally {
      await database.drop();
    }
  },

  context: async ({ backend, baseURL, context }, provide) => {
    const { apiUrl, controlUrl } = backend;
    const allowedOrigins = [baseURL, apiUrl, controlUrl];
    const foreignRequestUrls: string[] = [];
    const pageErrors: Error[] = [];

    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await context.route(
      (url) => !allowedOrigins.includes(url.origin),
      (route) => {
        foreignRequestUrls.push(route.request().url());
        return route.abort();
      },
    );
    await context.addInitScript(
      (addresses) => {
        globalThis.rampCallDevAddresses = addresses;
      },
      { apiUrl, controlUrl },
    );
    await context.clock.install({ time: backend.clock.now() });

    await provide(context);

    expect(pageErrors, 'uncaught page errors').toEqual([]);
    expect(foreignRequestUrls, 'requests to other hosts').toEqual([]);
  },

  signIn: async ({ backend, page }, provide) => {
    await provide(async ({ path = '/today', ...userOptions } = {}) => {
      const user = await createUser(backend.apiUrl, userOptions);
      await storeSession(page, user);
      await page.goto(path);
      return user;
    });
  },

  advanceTime: async ({ backend, context }, provide) => {
    await provide(async (durationMs) => {
      backend.clock.advanceTime(durationMs);
      await context.clock.fastForward(durationMs);
    });
  },
});

export { expect };

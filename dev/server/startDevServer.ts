import type { FastifyListenOptions } from 'fastify';

import { createControlApp, type ControlTargets } from './controlRoutes';
import { startFakes } from './startFakes';
import { createServer } from '../../server/createServer';
import { parseSettings } from '../../server/settings';
import type { DevAddresses } from '../addresses';
import type { DrivableClock } from '../drivableClock';

interface DevServerOptions {
  /** Server settings. `DATABASE_URL` and `PUBLIC_URL` are required. */
  environment: Record<string, string | undefined>;
  clock: DrivableClock;
  /** Reads the real providers and cameras instead of their fakes. */
  isLive?: boolean;
  apiAddress?: FastifyListenOptions;
  controlAddress?: FastifyListenOptions;
}

export interface DevServer extends DevAddresses, ControlTargets {
  close: () => Promise<void>;
}

const EPHEMERAL_ADDRESS = { host: '127.0.0.1', port: 0 };

/** Starts the production server with fakes for its dependencies, and the routes that drive them. */
export async function startDevServer({
  environment,
  clock,
  isLive = false,
  apiAddress = EPHEMERAL_ADDRESS,
  controlAddress = EPHEMERAL_ADDRESS,
}: DevServerOptions): Promise<DevServer> {
  const { dependencies, ...fakes } = await startFakes(clock, environment.CATALOG_PATH);
  const settings = parseSettings({
    MAIL_FROM: 'Ramp Call <no-reply@example.com>',
    CONTACT_EMAIL: 'developer@example.com',
    LOG_LEVEL: 'warn',
    REQUESTS_PER_MINUTE: '1000000',
    ...environment,
    ...(isLive ? {} : fakes.noaa.environment),
    SMTP_URL: fakes.mail.url,
  });

  const catalog = isLive ? undefined : dependencies.catalog;
  const server = await createServer({ ...dependencies, catalog, settings });
  // The database may hold readings from another scenario or clock.
  await server.context.conditions.clearCache();

  const targets = { ...fakes, server, clock };
  const controlApp = createControlApp(targets, isLive);
  return {
    ...targets,
    apiUrl: await server.app.listen(apiAddress),
    controlUrl: await controlApp.listen(controlAddress),
    close: async () => {
      await Promise.all([controlApp.close(), fakes.close()]);
      await server.app.close();
    },
  };
}

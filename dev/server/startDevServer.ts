import type { FastifyListenOptions } from 'fastify';

import { createControlApp, type ControlTargets } from './controlRoutes';
import { createServer } from '../../server/createServer';
import { loadCatalog } from '../../server/loadCatalog';
import { parseSettings } from '../../server/settings';
import type { DevAddresses } from '../addresses';
import type { DrivableClock } from '../drivableClock';
import { startMailInbox } from '../mail/startMailInbox';
import { startFakeNoaa } from '../noaa/startFakeNoaa';

interface DevServerOptions {
  /** Server settings. `DATABASE_URL` and `PUBLIC_URL` are required. */
  environment: Record<string, string | undefined>;
  clock: DrivableClock;
  /** Reads the real providers instead of the fake. */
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
  const { catalog } = await loadCatalog(environment.CATALOG_PATH);
  const noaa = await startFakeNoaa({ clock, catalog });
  const mail = await startMailInbox();
  const settings = parseSettings({
    MAIL_FROM: 'Ramp Call <no-reply@example.com>',
    CONTACT_EMAIL: 'developer@example.com',
    LOG_LEVEL: 'warn',
    REQUESTS_PER_MINUTE: '1000000',
    ...environment,
    ...(isLive ? {} : noaa.environment),
    SMTP_URL: mail.url,
  });

  const server = await createServer({ settings, clock });
  // The database may hold readings from another scenario or clock.
  await server.context.conditions.clearCache();

  const targets = { server, clock, mail, noaa };
  const controlApp = createControlApp(targets, isLive);
  return {
    ...targets,
    apiUrl: await server.app.listen(apiAddress),
    controlUrl: await controlApp.listen(controlAddress),
    close: async () => {
      await Promise.all([controlApp.close(), noaa.close()]);
      await server.app.close();
      await mail.close();
    },
  };
}

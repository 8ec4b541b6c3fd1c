import { once } from 'node:events';
import { createServer } from 'node:net';

import { concurrently } from 'concurrently';

import { requireDatabaseServer } from './database';
import { parseDevOptions } from './parseDevOptions';
import { EXPO_ENVIRONMENT } from '../scripts/expoEnvironment';
import { runScript } from '../scripts/runScript';

/** Expo would otherwise offer another port, from which the app cannot derive the API's. */
async function requireFreePort(port: number): Promise<void> {
  const listener = createServer().listen(port);
  await once(listener, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use: set DEV_PORT to the first of three free ports`);
  });
  listener.close();
}

runScript(async () => {
  const { isLive, ports } = parseDevOptions();
  await requireDatabaseServer();
  await Promise.all([ports.app, ports.api, ports.control].map(requireFreePort));

  const serverCommand = {
    command: `tsx watch --clear-screen=false dev/server/main.ts ${process.argv.slice(2).join(' ')}`,
  };
  const bundlerCommand = {
    command: `expo start dev --dev-client --scheme rampcall --port ${ports.app}`,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_CONDITIONS_SOURCE: isLive ? 'live' : 'sample',
    },
  };

  const { result } = concurrently([serverCommand, bundlerCommand], {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    raw: true,
  });
  // The command that failed has printed its own error.
  await result.catch(() => process.exit(1));
});

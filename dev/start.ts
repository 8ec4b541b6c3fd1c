import { concurrently } from 'concurrently';

import { requireDatabaseServer } from './database';
import { parseDevOptions } from './parseDevOptions';
import { EXPO_ENVIRONMENT } from '../scripts/expoEnvironment';
import { runScript } from '../scripts/runScript';

runScript(async () => {
  const { isLive, ports } = parseDevOptions();
  await requireDatabaseServer();

  const serverCommand = {
    command: `tsx watch --clear-screen=false dev/server/main.ts ${process.argv.slice(2).join(' ')}`,
  };
  const bundlerCommand = {
    command: `expo start dev --dev-client --scheme rampcall --port ${ports.app}`,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_CONDITIONS_SOURCE: isLive ? 'live' : 'sample',
    },
    // Gives Expo the terminal, for its QR code and keyboard commands.
    raw: true,
  };

  const { result } = concurrently([serverCommand, bundlerCommand], {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    prefix: 'none',
  });
  // The command that failed has printed its own error.
  await result.catch(() => process.exit(1));
});

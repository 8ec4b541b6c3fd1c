import { networkInterfaces } from 'node:os';

import closeWithGrace from 'close-with-grace';

import { startDevServer } from './startDevServer';
import { ensureTestLogin, TEST_LOGIN } from './testLogin';
import { SECOND_MS } from '../../core/time/durations';
import { runScript } from '../../scripts/runScript';
import { ensureDatabase } from '../database';
import { createDrivableClock } from '../drivableClock';
import { parseDevOptions } from '../parseDevOptions';

const ALL_INTERFACES = '0.0.0.0';

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return external?.address ?? 'localhost';
}

runScript(async () => {
  const { isLive, areControlsExposed, ports } = parseDevOptions();
  const appUrl = `http://localhost:${ports.app}`;
  const databaseUrl = await ensureDatabase(process.env.DEV_DATABASE_NAME || 'ramp_call_dev');

  const devServer = await startDevServer({
    environment: { ...process.env, DATABASE_URL: databaseUrl, PUBLIC_URL: appUrl },
    clock: createDrivableClock(),
    isLive,
    apiAddress: { host: process.env.HOST || ALL_INTERFACES, port: ports.api },
    controlAddress: {
      host: areControlsExposed ? ALL_INTERFACES : '127.0.0.1',
      port: ports.control,
    },
  });
  closeWithGrace({ delay: 2 * SECOND_MS, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await devServer.close();
  });
  await ensureTestLogin(devServer.apiUrl);

  console.log(`
Ramp Call is running on ${isLive ? 'live NOAA data' : 'sample conditions'}. Ctrl-C stops it.

  App         ${appUrl} (the first load compiles it, which can take a minute)
  Phone       open http://${findNetworkAddress()}:${ports.app} in a development build
  API         ${devServer.apiUrl}
  Controls    tap the ribbon at the top of the app
  Test login  ${TEST_LOGIN.email}, password "${TEST_LOGIN.password}"
`);
});

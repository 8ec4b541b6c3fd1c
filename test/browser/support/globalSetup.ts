import { requireDatabaseServer } from '../../../dev/database';
import { exportDevApp } from '../../../scripts/exportApp';
import { serveWebExport } from '../../../scripts/serveWebExport';

/** Exports and serves the app once per run, unless `TEST_APP_URL` names a running bundler. */
export default async function setUpBrowserTests() {
  await requireDatabaseServer();
  if (process.env.TEST_APP_URL) return undefined;

  const staticServer = await serveWebExport(exportDevApp({ isMinified: false }));
  process.env.TEST_APP_URL = staticServer.url;
  return staticServer.close;
}

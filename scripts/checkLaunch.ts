import { formatLaunchCheck } from './checkLaunchReport';
import { runScript } from './runScript';
import { findLaunchPoint } from '../core/catalog/catalogIndex';
import type { FeedStore } from '../server/conditions/cache/feedStore';
import { createConditionsService } from '../server/conditions/conditionsService';
import { loadCatalog } from '../server/loadCatalog';
import { parseSettings } from '../server/settings';

/** Required by the server, but never read by this command. */
const UNUSED_SETTINGS = {
  DATABASE_URL: 'postgres://unused.invalid',
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'unused@unused.invalid',
  PUBLIC_URL: 'https://unused.invalid',
};

/** Stores nothing, so that every value comes from a provider. */
const NULL_STORE: FeedStore = {
  readEntry: () => Promise.resolve(undefined),
  writeEntry: () => Promise.resolve(),
  deleteEntries: () => Promise.resolve(),
};

async function checkLaunch(launchId: string | undefined): Promise<void> {
  if (!launchId) throw new Error('Usage: npm run check-launch -- <launch ID>');
  const settings = parseSettings({ ...process.env, ...UNUSED_SETTINGS });
  const catalog = await loadCatalog(settings.catalogPath);
  const launch = findLaunchPoint(catalog, launchId);
  if (!launch) throw new Error(`The catalog has no launch with ID "${launchId}"`);

  const service = createConditionsService({
    settings,
    catalog,
    clock: Date,
    store: NULL_STORE,
    // The report lists each failure.
    log: { warn: () => undefined },
  });
  const loaded = await service.loadConditions(launch, { timeoutMs: Infinity });
  console.log(formatLaunchCheck(loaded));
  if (loaded.feedResults.some(({ error }) => error !== null)) process.exitCode = 1;
}

runScript(() => checkLaunch(process.argv[2]));

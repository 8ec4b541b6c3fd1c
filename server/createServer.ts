import { registerAccountRoutes } from './accounts/accountRoutes';
import { registerAuthentication } from './accounts/authentication';
import { registerAuthRoutes } from './accounts/authRoutes';
import { createExpiryTask } from './accounts/createExpiryTask';
import { createProofEmailTask } from './accounts/proofDelivery';
import { registerBoatRoutes } from './boats/boatRoutes';
import { createFeedStore } from './conditions/cache/feedStore';
import { createConditionsService } from './conditions/conditionsService';
import { createPruneTask } from './conditions/createPruneTask';
import type { Clock, ServerContext } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { registerFavoriteRoutes } from './favorites/favoriteRoutes';
import type { App } from './http/app';
import { createHttpApp } from './http/createHttpApp';
import { registerHealthRoutes } from './http/healthRoutes';
import { createUnlockTask } from './jobs/abandonedJobs';
import { startJobRunner, type TaskDefinition } from './jobs/startJobRunner';
import { registerCatalogRoutes } from './launches/catalogRoutes';
import { registerConditionsRoutes } from './launches/conditionsRoutes';
import { loadCatalog } from './loadCatalog';
import type { Settings } from './settings';

interface ServerDependencies {
  settings: Settings;
  clock: Clock;
}

export interface Server {
  /** `app.listen()` starts serving. `app.close()` drains requests, then jobs, then connections. */
  app: App;
  context: ServerContext;
}

function registerRoutes(app: App, context: ServerContext): void {
  registerAuthentication(app, context);
  registerHealthRoutes(app, context);
  registerAuthRoutes(app, context);
  registerAccountRoutes(app, context);
  registerBoatRoutes(app, context);
  registerFavoriteRoutes(app, context);
  registerCatalogRoutes(app, context);
  registerConditionsRoutes(app, context);
}

function createTasks(context: ServerContext): TaskDefinition[] {
  return [
    createProofEmailTask(context),
    createExpiryTask(context),
    createUnlockTask(context),
    createPruneTask(context),
  ];
}

/** Migrates the database and starts the job runner. The caller starts listening. */
export async function createServer({ settings, clock }: ServerDependencies): Promise<Server> {
  const catalog = await loadCatalog(settings.catalogPath);
  const app = await createHttpApp(settings);
  const db = openDatabase(settings.databaseUrl, app.log);
  const dependencies = { settings, clock, db, log: app.log, catalog };
  const conditions = createConditionsService({ ...dependencies, store: createFeedStore(db) });
  const context: ServerContext = { ...dependencies, conditions };
  registerRoutes(app, context);

  await migrateDatabase(db);
  const jobRunner = await startJobRunner(context, createTasks(context));
  app.addHook('onClose', async () => {
    await jobRunner.stop();
    conditions.close();
    await db.destroy();
  });
  return { app, context };
}

import { registerAccountRoutes } from './accounts/accountRoutes';
import { registerAuthentication } from './accounts/authentication';
import { registerAuthRoutes } from './accounts/authRoutes';
import { createExpiryTask } from './accounts/createExpiryTask';
import { createProofEmailTask } from './accounts/proofDelivery';
import { registerBillingRoutes } from './billing/billingRoutes';
import { createEntitlementTask } from './billing/refreshEntitlements';
import { registerBoatRoutes } from './boats/boatRoutes';
import { registerCameraRoutes } from './cameras/cameraRoutes';
import { createFeedStore } from './conditions/cache/feedStore';
import { createConditionsService } from './conditions/conditionsService';
import { createPruneTask } from './conditions/createPruneTask';
import type { ServerContext, ServerDependencies } from './context';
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
import { registerSavedRouteRoutes } from './savedRoutes/savedRouteRoutes';
import { createTripTask } from './trips/monitorTrips';
import { registerTripRoutes } from './trips/tripRoutes';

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
  registerBillingRoutes(app, context);
  registerSavedRouteRoutes(app, context);
  registerTripRoutes(app, context);
  registerCameraRoutes(app, context);
}

function createTasks(context: ServerContext): TaskDefinition[] {
  return [
    createProofEmailTask(context),
    createExpiryTask(context),
    createUnlockTask(context),
    createPruneTask(context),
    createEntitlementTask(context),
    createTripTask(context),
  ];
}

/** Migrates the database and starts the job runner. The caller starts listening. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { settings } = dependencies;
  const catalog = dependencies.catalog ?? (await loadCatalog(settings.catalogPath));
  const app = await createHttpApp(settings);
  const db = openDatabase(settings.databaseUrl, app.log);
  const services = { ...dependencies, db, log: app.log, catalog };
  const conditions = createConditionsService({ ...services, store: createFeedStore(db) });
  const context: ServerContext = { ...services, conditions };
  registerRoutes(app, context);

  await migrateDatabase(settings.databaseUrl, app.log);
  const jobRunner = await startJobRunner(context, createTasks(context));
  app.addHook('onClose', async () => {
    await jobRunner.stop();
    conditions.close();
    await db.destroy();
  });
  return { app, context };
}

import * as z from 'zod';

import type { App } from './app';
import { createDatabaseOutageError } from './httpError';
import { listProviderStatuses, providerStatusSchema } from '../conditions/providerStatus';
import type { ServerContext } from '../context';

const healthSchema = z.object({
  status: z.literal('ok'),
  providers: z.array(providerStatusSchema),
});

/** Only the database decides the status: restarting a server does not fix a provider outage. */
async function checkHealth({ db }: ServerContext): Promise<z.infer<typeof healthSchema>> {
  try {
    return { status: 'ok', providers: await listProviderStatuses(db) };
  } catch {
    throw createDatabaseOutageError();
  }
}

export function registerHealthRoutes(app: App, context: ServerContext): void {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: healthSchema } } },
    () => checkHealth(context),
  );
}

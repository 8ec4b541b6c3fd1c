import { sql } from 'kysely';
import * as z from 'zod';

import type { App } from './app';
import { HttpError } from './httpError';
import type { ServerContext } from '../context';

const healthSchema = z.object({ status: z.literal('ok') });

async function checkDatabase({ db }: ServerContext): Promise<void> {
  try {
    await sql`select 1`.execute(db);
  } catch {
    throw new HttpError(503, 'database_unavailable', 'The database is not answering.');
  }
}

export function registerHealthRoutes(app: App, context: ServerContext): void {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: healthSchema } } },
    async () => {
      await checkDatabase(context);
      return { status: 'ok' as const };
    },
  );
}

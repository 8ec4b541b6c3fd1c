import closeWithGrace from 'close-with-grace';
import * as z from 'zod';

import { createServer } from './createServer';
import { parseSettings } from './settings';
import { SECOND_MS } from '../core/time/durations';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const { app } = await createServer({ settings, clock: Date });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'shutting down after an uncaught error');
    else app.log.info({ signal }, 'shutting down');
    await app.close();
  });
  await app.listen({ host: settings.host, port: settings.port });
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return `invalid value at "${error.issues[0]?.path.join('.')}"`;
  if (!(error instanceof Error)) return String(error);
  // Node reports a failed connection to a host with several addresses as an AggregateError.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

startServer().catch((error: unknown) => {
  console.error(`Cannot start the server: ${describeError(error)}`);
  process.exit(1);
});

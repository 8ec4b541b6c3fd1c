import * as z from 'zod';

import { runTripTask } from './runTripTask';
import type { Fakes } from './startFakes';
import { MINUTE_MS } from '../../core/time/durations';
import { refreshEntitlements } from '../../server/billing/refreshEntitlements';
import type { ServerContext } from '../../server/context';
import type { App } from '../../server/http/app';

const TRIP_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

const purchaseSchema = { body: z.object({ period: z.enum(['monthly', 'annual']) }) };
const outageSchema = { body: z.object({ isDown: z.boolean() }) };
const collectSchema = { body: z.object({ pushToken: z.string() }) };

export function registerSubscriberControlRoutes(
  app: App,
  context: ServerContext,
  { store, push }: Pick<Fakes, 'store' | 'push'>,
): void {
  const { db, clock } = context;
  const collectedCountsByToken = new Map<string, number>();

  app.post('/store/purchase', { schema: purchaseSchema }, ({ body }) => ({
    receipt: store.createPurchase(body.period),
  }));

  app.post('/store/outage', { schema: outageSchema }, ({ body }, reply) => {
    store.setOutage(body.isDown);
    return reply.send();
  });

  app.post('/store/lapse', async () => {
    store.expireAllPurchases();
    await db
      .updateTable('entitlements')
      .set({ next_check_at: new Date(clock.now()) })
      .execute();
    await refreshEntitlements(context);
    await runTripTask(db);
  });

  app.post('/trips/check', async () => {
    await context.conditions.clearCache();
    await db
      .updateTable('trips')
      .set({ last_check_at: new Date(clock.now() - TRIP_CHECK_INTERVAL_MS) })
      .where('state', '=', 'active')
      .execute();
    await runTripTask(db);
  });

  app.post('/push/collect', { schema: collectSchema }, ({ body: { pushToken } }) => {
    const messages = push.messages.filter((message) => message.pushToken === pushToken);
    const newMessages = messages.slice(collectedCountsByToken.get(pushToken));
    collectedCountsByToken.set(pushToken, messages.length);
    return newMessages;
  });
}

import { sql } from 'kysely';
import pMap from 'p-map';
import pTimeout from 'p-timeout';

import { appendToGroup } from '../../core/appendToGroup';
import type { Instant } from '../../core/schemas/primitives';
import { HOUR_MS, SECOND_MS } from '../../core/time/durations';
import type { ServerContext } from '../context';

interface Delivery {
  id: string;
  /** Null when the device has since signed in to another account. */
  pushToken: string | null;
  alertId: string;
  tripId: string;
  launchId: string;
  title: string;
  body: string;
  createdAt: Date;
}

const BATCH_SIZE = 500;
const SEND_TIMEOUT_MS = 10 * SECOND_MS;
/** Otherwise a hanging push service makes runs overlap until they occupy every job worker. */
const MAX_RUN_DURATION_MS = 20 * SECOND_MS;
/** A delivery that failed, or whose server died, is due again at the next minute's run. */
const LEASE_MS = 45 * SECOND_MS;
/** An older alert would describe conditions that have since changed. */
const MAX_ALERT_AGE_MS = 3 * HOUR_MS;

/**
 * Leases the next deliveries that were due at `dueAt`, and returns them oldest first. A delivery
 * waits for its device's earlier ones, so that a retried Caution never arrives after a No-go.
 */
async function leaseDeliveries({ db, clock }: ServerContext, dueAt: Instant): Promise<Delivery[]> {
  const { rows } = await sql<Delivery>`
    with due as (
      select id from alert_deliveries deliveries
      where next_attempt_at <= ${new Date(dueAt)} and not exists (
        select from alert_deliveries earlier
        where earlier.token_hash = deliveries.token_hash and earlier.id < deliveries.id
          and earlier.next_attempt_at > ${new Date(dueAt)}
      )
      order by id limit ${BATCH_SIZE}
      for update skip locked
    ), leased as (
      update alert_deliveries set next_attempt_at = ${new Date(clock.now() + LEASE_MS)}
      where id in (select id from due)
      returning id, alert_id, token_hash
    )
    select
      leased.id, sessions.push_token as "pushToken", alerts.id as "alertId", trips.id as "tripId",
      trips.launch_id as "launchId", alerts.title, alerts.body, alerts.created_at as "createdAt"
    from leased
    join sessions using (token_hash)
    join trip_alerts alerts on alerts.id = leased.alert_id
    join trips on trips.id = alerts.trip_id
    order by leased.id
  `.execute(db);
  return rows;
}

async function sendDelivery(
  { pushSender, clock }: ServerContext,
  delivery: Delivery,
): Promise<void> {
  const { pushToken, title, body, alertId, tripId, launchId, createdAt } = delivery;
  if (!pushSender || !pushToken || clock.now() - createdAt.getTime() > MAX_ALERT_AGE_MS) return;

  const message = { title, body, data: { alertId, tripId, launchId } };
  await pTimeout(pushSender.sendPush(pushToken, message), { milliseconds: SEND_TIMEOUT_MS });
}

/** Sends one device's deliveries in order until one fails. Returns the IDs of the completed ones. */
async function sendInOrder(context: ServerContext, deliveries: Delivery[]): Promise<string[]> {
  const completedIds: string[] = [];
  try {
    for (const delivery of deliveries) {
      await sendDelivery(context, delivery);
      completedIds.push(delivery.id);
    }
  } catch (error) {
    context.log.warn({ err: error }, 'push delivery failed');
  }
  return completedIds;
}

async function sendBatch(context: ServerContext, deliveries: Delivery[]): Promise<void> {
  const deliveriesByToken = new Map<string | null, Delivery[]>();
  for (const delivery of deliveries) appendToGroup(deliveriesByToken, delivery.pushToken, delivery);

  const completedIds = await pMap(deliveriesByToken.values(), (group) =>
    sendInOrder(context, group),
  );
  await sql`delete from alert_deliveries where id = any(${completedIds.flat()})`.execute(
    context.db,
  );
}

/**
 * Attempts each due delivery once, and never rejects: what is not sent stays for the next run.
 * Delivery is at least once, because a crash can repeat a push.
 */
export async function deliverAlerts(context: ServerContext): Promise<void> {
  const startedAt = context.clock.now();
  try {
    while (context.clock.now() - startedAt < MAX_RUN_DURATION_MS) {
      const batch = await leaseDeliveries(context, startedAt);
      if (batch.length === 0) return;
      await sendBatch(context, batch);
    }
  } catch (error) {
    context.log.error({ err: error }, 'alert delivery failed');
  }
}

import pMap from 'p-map';

import { getEntitlementSchedule, updateProUntil } from './entitlements';
import { findActivePurchase, type ReceiptVerifier } from './receiptVerifier';
import { MINUTE_MS, SECOND_MS } from '../../core/time/durations';
import { runWithUserLock } from '../accounts/users';
import type { ServerContext } from '../context';
import type { Tables } from '../db/tables';
import type { TaskDefinition } from '../jobs/startJobRunner';

const OUTAGE_RETRY_DELAY_MS = 15 * MINUTE_MS;
const BATCH_SIZE = 1000;
const CONCURRENT_VERIFICATION_COUNT = 4;
/** Otherwise a hanging store makes runs overlap until they occupy every job worker. */
const MAX_RUN_DURATION_MS = 45 * SECOND_MS;

async function refreshEntitlement(
  { db, clock, log }: ServerContext,
  verifier: ReceiptVerifier,
  { purchase_id: purchaseId, user_id: userId, receipt }: Tables['entitlements'],
): Promise<void> {
  const now = clock.now();
  const purchase = await findActivePurchase(verifier, receipt, now).catch((error: unknown) => {
    log.warn({ err: error }, 'receipt verification failed');
    // An outage is not a lapse, so access continues until the store answers.
    return { expiresAt: now + OUTAGE_RETRY_DELAY_MS };
  });

  await runWithUserLock(db, userId, async (transaction) => {
    // A receipt that the user redeemed during the verification has made the row no longer due.
    const dueAt = new Date(now);
    if (purchase) {
      await transaction
        .updateTable('entitlements')
        .set(getEntitlementSchedule(purchase.expiresAt, now))
        .where('purchase_id', '=', purchaseId)
        .where('next_check_at', '<=', dueAt)
        .execute();
    } else {
      await transaction
        .deleteFrom('entitlements')
        .where('purchase_id', '=', purchaseId)
        .where('next_check_at', '<=', dueAt)
        .execute();
    }
    await updateProUntil(transaction, userId);
  });
}

/** Verifies each due entitlement again, which applies its renewal, lapse or refund. */
export async function refreshEntitlements(context: ServerContext): Promise<void> {
  const { db, clock, receiptVerifier } = context;
  if (!receiptVerifier) return;

  const deadline = clock.now() + MAX_RUN_DURATION_MS;
  const dueEntitlements = await db
    .selectFrom('entitlements')
    .selectAll()
    .where('next_check_at', '<=', new Date(clock.now()))
    .orderBy('next_check_at')
    .limit(BATCH_SIZE)
    .execute();
  await pMap(
    dueEntitlements,
    async (entitlement) => {
      if (clock.now() < deadline) await refreshEntitlement(context, receiptVerifier, entitlement);
    },
    { concurrency: CONCURRENT_VERIFICATION_COUNT, stopOnError: false },
  );
}

export function createEntitlementTask(context: ServerContext): TaskDefinition {
  return {
    name: 'refresh_entitlements',
    schedule: '* * * * *',
    run: () => refreshEntitlements(context),
  };
}

import { findActivePurchase } from './receiptVerifier';
import type { Account } from '../../core/schemas/account';
import type { Instant } from '../../core/schemas/primitives';
import { INVALID_RECEIPT_MESSAGE } from '../../core/schemas/subscription';
import { DAY_MS } from '../../core/time/durations';
import { changeAccount } from '../accounts/account';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { HttpError } from '../http/httpError';

/** Keeps access from the end of a period until its renewal check, even if the servers are down. */
const GRACE_PERIOD_MS = DAY_MS;
/** Detects a refund within a period. */
const MAX_CHECK_INTERVAL_MS = DAY_MS;

const NO_VERIFIER_MESSAGE = "Subscriptions aren't available yet.";
const OUTAGE_MESSAGE = "We couldn't reach the store. Try Restore purchases in a few minutes.";
const RECEIPT_IN_USE_MESSAGE = 'That subscription belongs to another Ramp Call account.';

export function getEntitlementSchedule(
  expiresAt: Instant,
  now: Instant,
): Pick<Tables['entitlements'], 'access_until' | 'next_check_at'> {
  return {
    access_until: new Date(expiresAt + GRACE_PERIOD_MS),
    next_check_at: new Date(Math.min(expiresAt, now + MAX_CHECK_INTERVAL_MS)),
  };
}

/** Copies the end of the user's access to `users.pro_until`, which authentication reads. */
export async function updateProUntil(db: Database, userId: string): Promise<void> {
  const latestAccess = db
    .selectFrom('entitlements')
    .select((builder) => builder.fn.max('access_until').as('access_until'))
    .where('user_id', '=', userId);
  await db.updateTable('users').set({ pro_until: latestAccess }).where('id', '=', userId).execute();
}

/** Verifies `receipt` with the store and links its purchase to the user. */
export async function redeemReceipt(
  context: ServerContext,
  userId: string,
  receipt: string,
): Promise<Account> {
  const { receiptVerifier, clock, log } = context;
  if (!receiptVerifier) throw new HttpError(403, 'subscriptions_unavailable', NO_VERIFIER_MESSAGE);

  const now = clock.now();
  const purchase = await findActivePurchase(receiptVerifier, receipt, now).catch(
    (error: unknown) => {
      log.warn({ err: error }, 'receipt verification failed');
      throw new HttpError(503, 'billing_unavailable', OUTAGE_MESSAGE);
    },
  );
  if (!purchase) throw new HttpError(400, 'invalid_receipt', INVALID_RECEIPT_MESSAGE);

  const columns = { receipt, ...getEntitlementSchedule(purchase.expiresAt, now) };
  return changeAccount(context, userId, async (transaction) => {
    const entitlement = await transaction
      .insertInto('entitlements')
      .values({ purchase_id: purchase.purchaseId, user_id: userId, ...columns })
      .onConflict((conflict) =>
        conflict
          .column('purchase_id')
          .doUpdateSet(columns)
          .where('entitlements.user_id', '=', userId),
      )
      .returning('purchase_id')
      .executeTakeFirst();
    if (!entitlement) throw new HttpError(409, 'receipt_in_use', RECEIPT_IN_USE_MESSAGE);
    await updateProUntil(transaction, userId);
  });
}

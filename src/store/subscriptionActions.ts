import { setAccount } from './accountStore';
import { toApiError } from '../services/api/ApiError';
import { redeemReceipt } from '../services/api/subscriptionApi';
import type { Billing, Receipt } from '../services/billing';

export type SubscriptionOutcome =
  | { kind: 'subscribed' | 'canceled' | 'failed' | 'restoreFailed' | 'nothingToRestore' }
  /** The server neither accepted nor rejected the receipt. `syncEntitlement` sends it again. */
  | { kind: 'unverified' }
  | { kind: 'rejected'; message: string };

async function submitReceipt(receipt: Receipt): Promise<SubscriptionOutcome> {
  try {
    setAccount(await redeemReceipt(receipt));
    return { kind: 'subscribed' };
  } catch (error) {
    const { status, message } = toApiError(error);
    const isTransient = status === undefined || status === 429 || status >= 500;
    return isTransient ? { kind: 'unverified' } : { kind: 'rejected', message };
  }
}

export async function purchasePlan(billing: Billing, planId: string): Promise<SubscriptionOutcome> {
  const result = await billing.purchase(planId).catch(() => null);
  if (!result) return { kind: 'failed' };
  return result.status === 'purchased' ? submitReceipt(result.receipt) : { kind: 'canceled' };
}

export async function restorePurchase(billing: Billing): Promise<SubscriptionOutcome> {
  try {
    const receipt = await billing.restore();
    return receipt === null ? { kind: 'nothingToRestore' } : await submitReceipt(receipt);
  } catch {
    return { kind: 'restoreFailed' };
  }
}

/** Sends the receipt that this device holds, without prompting. Never rejects. */
export async function syncEntitlement(billing: Billing): Promise<void> {
  const receipt = await billing.entitlement().catch(() => null);
  if (receipt !== null) await submitReceipt(receipt);
}

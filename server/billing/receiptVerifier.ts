import pTimeout from 'p-timeout';

import type { Instant } from '../../core/schemas/primitives';
import { SECOND_MS } from '../../core/time/durations';

export interface VerifiedPurchase {
  /** The store's ID of the subscription, which is constant across renewals. */
  purchaseId: string;
  /** The end of the latest paid period. */
  expiresAt: Instant;
}

/** An adapter for an app store's server API. */
export interface ReceiptVerifier {
  /** Resolves with null for a forged or refunded receipt. Rejects when the store fails. */
  verifyReceipt: (receipt: string) => Promise<VerifiedPurchase | null>;
}

/** Shorter than the app's 10 s request timeout. */
const VERIFICATION_TIMEOUT_MS = 8 * SECOND_MS;

/** Resolves with the purchase when `receipt` is valid and its period extends past `now`. */
export async function findActivePurchase(
  verifier: ReceiptVerifier,
  receipt: string,
  now: Instant,
): Promise<VerifiedPurchase | null> {
  const purchase = await pTimeout(verifier.verifyReceipt(receipt), {
    milliseconds: VERIFICATION_TIMEOUT_MS,
  });
  return purchase && purchase.expiresAt > now ? purchase : null;
}

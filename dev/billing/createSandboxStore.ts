import { randomUUID } from 'node:crypto';

import { requireDefined } from '../../core/requireDefined';
import { DAY_MS } from '../../core/time/durations';
import type { ReceiptVerifier, VerifiedPurchase } from '../../server/billing/receiptVerifier';
import type { Clock } from '../../server/context';
import type { Plan, Receipt } from '../../src/services/billing';

const PERIOD_MS: Record<Plan['period'], number> = { monthly: 30 * DAY_MS, annual: 365 * DAY_MS };

export interface SandboxStoreState {
  activePurchaseCount: number;
  hasOutage: boolean;
}

/** A fake app store. Only the receipts that this instance issued are valid. */
export interface SandboxStore extends ReceiptVerifier {
  createPurchase: (period: Plan['period']) => Receipt;
  renewPurchase: (receipt: Receipt, period: Plan['period']) => void;
  expireAllPurchases: () => void;
  setOutage: (isDown: boolean) => void;
  getState: () => SandboxStoreState;
}

export function createSandboxStore(clock: Clock): SandboxStore {
  const purchasesByReceipt = new Map<Receipt, VerifiedPurchase>();
  let hasOutage = false;

  return {
    createPurchase(period) {
      const receipt = `sandbox-${randomUUID()}`;
      purchasesByReceipt.set(receipt, {
        purchaseId: randomUUID(),
        expiresAt: clock.now() + PERIOD_MS[period],
      });
      return receipt;
    },
    renewPurchase(receipt, period) {
      requireDefined(purchasesByReceipt.get(receipt), 'purchase').expiresAt += PERIOD_MS[period];
    },
    expireAllPurchases() {
      for (const purchase of purchasesByReceipt.values()) purchase.expiresAt = clock.now();
    },
    setOutage(isDown) {
      hasOutage = isDown;
    },
    getState() {
      const purchases = [...purchasesByReceipt.values()];
      const activePurchases = purchases.filter(({ expiresAt }) => expiresAt > clock.now());
      return { activePurchaseCount: activePurchases.length, hasOutage };
    },
    verifyReceipt: (receipt) =>
      hasOutage
        ? Promise.reject(new Error('Sandbox store is down'))
        : Promise.resolve(purchasesByReceipt.get(receipt) ?? null),
  };
}

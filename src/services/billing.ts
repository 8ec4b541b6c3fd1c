export interface Plan {
  id: string;
  period: 'monthly' | 'annual';
  /** The store's localized price for one period, such as "$4.99". */
  displayPrice: string;
  /** The same price as a number in the store's currency, for comparing plans. */
  price: number;
}

/** The store's opaque proof of purchase. Only the server's verification of it grants access. */
export type Receipt = string;

export type PurchaseResult = { status: 'purchased'; receipt: Receipt } | { status: 'canceled' };

/** An adapter for an app store's subscriptions. Every method rejects when the store fails. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  /** Resolves with `canceled` when the user closes the store's sheet. */
  purchase: (planId: string) => Promise<PurchaseResult>;
  /** Asks the store for an earlier purchase, which may prompt the user. Null when there is none. */
  restore: () => Promise<Receipt | null>;
  /** The receipt that this device already holds, without prompting. Null when there is none. */
  entitlement: () => Promise<Receipt | null>;
}

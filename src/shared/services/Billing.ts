import type { Unsubscribe } from './Unsubscribe';

export type Product = {
  id: string;
  period: 'month' | 'year' | 'lifetime';
  /** Localized by the store, with its currency. */
  displayPrice: string;
};

export type Entitlement = {
  plus: boolean;
  /** Epoch milliseconds. */
  checkedAt: number;
};

/** `pending` awaits approval outside the app and grants nothing. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';

export type BillingErrorCode = 'unavailable' | 'offline' | 'refused' | 'unknown';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`);
    this.name = 'BillingError';
  }
}

/** Every method rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Can prompt for store credentials, so only a Restore button calls it. */
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
  /** Calls `listener` when the store reports a transaction made outside `purchase`. */
  subscribe(listener: () => void): Unsubscribe;
}

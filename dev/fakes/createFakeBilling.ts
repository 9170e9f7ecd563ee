import { type Billing, BillingError, type Product } from '../../src/shared/services/Billing';
import type { Clock } from '../../src/shared/services/Clock';
import { createEmitter } from './createEmitter';
import { createLatency, type LatencyControls } from './createLatency';

export const BILLING_OUTCOMES = [
  'grant',
  'refuse',
  'cancel',
  'pending',
  'offline',
  'unavailable',
] as const;

/** `offline` and `unavailable` apply to every method, and the others to `purchase`. */
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export const FAKE_PRODUCTS: Product[] = [
  { id: 'com.doseday.app.plus.monthly', period: 'month', displayPrice: '$1.99' },
  { id: 'com.doseday.app.plus.yearly', period: 'year', displayPrice: '$14.99' },
  { id: 'com.doseday.app.plus.lifetime', period: 'lifetime', displayPrice: '$39.99' },
];

export type FakeBilling = Billing &
  LatencyControls & {
    getOutcome(): BillingOutcome;
    setOutcome(outcome: BillingOutcome): void;
    hasPlus(): boolean;
    /** Changes the store account's entitlement without notifying subscribers. */
    setPlus(hasPlus: boolean): void;
    /** Adds a purchase that only `restore` finds. */
    setRestorable(isRestorable: boolean): void;
    /** Grants Plus outside the app, as an approved pending purchase does, and notifies. */
    approvePurchase(): void;
    /** Ends Plus and notifies. */
    lapse(): void;
    getPurchaseRequests(): string[];
  };

export function createFakeBilling(options: {
  clock: Pick<Clock, 'getNow'>;
  plus?: boolean;
}): FakeBilling {
  const { latencyControls, applyLatency } = createLatency();
  const transactions = createEmitter();
  const purchaseRequests: string[] = [];
  let outcome: BillingOutcome = 'grant';
  let plus = options.plus ?? false;
  let canRestore = false;

  async function connectToStore() {
    await applyLatency();
    if (outcome === 'offline' || outcome === 'unavailable') {
      throw new BillingError(outcome);
    }
  }

  const getEntitlement = () => ({ plus, checkedAt: options.clock.getNow() });

  function reportTransaction(hasPlus: boolean) {
    plus = hasPlus;
    transactions.emit();
  }

  return {
    ...latencyControls,
    async getProducts() {
      await connectToStore();
      return FAKE_PRODUCTS;
    },
    async purchase(productId) {
      purchaseRequests.push(productId);
      await connectToStore();
      if (outcome === 'refuse' || !FAKE_PRODUCTS.some(({ id }) => id === productId)) {
        throw new BillingError('refused');
      }
      if (outcome === 'grant') {
        plus = true;
        return 'purchased';
      }
      return outcome === 'cancel' ? 'cancelled' : 'pending';
    },
    async restore() {
      await connectToStore();
      plus ||= canRestore;
      return getEntitlement();
    },
    async entitlement() {
      await connectToStore();
      return getEntitlement();
    },
    subscribe: transactions.subscribe,

    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    hasPlus: () => plus,
    setPlus(hasPlus) {
      plus = hasPlus;
    },
    setRestorable(isRestorable) {
      canRestore = isRestorable;
    },
    approvePurchase: () => reportTransaction(true),
    lapse: () => reportTransaction(false),
    getPurchaseRequests: () => [...purchaseRequests],
  };
}

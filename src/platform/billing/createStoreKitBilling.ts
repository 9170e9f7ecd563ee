import { z } from 'zod';

import { BillingError, type Billing, type Product } from '../../shared/services/Billing';
import type { Clock } from '../../shared/services/Clock';
import type { Spec as StoreKit } from '../specs/NativeStoreKit';

/** The ids must equal those in App Store Connect. */
const PLUS_PRODUCTS: Omit<Product, 'displayPrice'>[] = [
  { id: 'com.doseday.app.plus.monthly', period: 'month' },
  { id: 'com.doseday.app.plus.yearly', period: 'year' },
  { id: 'com.doseday.app.plus.lifetime', period: 'lifetime' },
];
const PLUS_PRODUCT_IDS = PLUS_PRODUCTS.map(({ id }) => id);

const outcomeSchema = z.enum(['purchased', 'cancelled', 'pending']);
const nativeErrorSchema = z.object({ code: z.enum(['unavailable', 'offline', 'refused']) });

function throwBillingError(error: unknown): never {
  throw new BillingError(nativeErrorSchema.safeParse(error).data?.code ?? 'unknown');
}

export function createStoreKitBilling(storeKit: StoreKit, clock: Pick<Clock, 'getNow'>): Billing {
  async function readEntitlement() {
    const productIds = await storeKit.getEntitledProductIds();
    return {
      plus: productIds.some(id => PLUS_PRODUCT_IDS.includes(id)),
      checkedAt: clock.getNow(),
    };
  }

  return {
    async getProducts() {
      const storeProducts = await storeKit.getProducts(PLUS_PRODUCT_IDS).catch(throwBillingError);
      const products = PLUS_PRODUCTS.flatMap(product => {
        const storeProduct = storeProducts.find(({ id }) => id === product.id);
        return storeProduct ? [{ ...product, displayPrice: storeProduct.displayPrice }] : [];
      });
      if (products.length === 0) {
        throw new BillingError('unavailable');
      }
      return products;
    },
    purchase: productId =>
      storeKit
        .purchase(productId)
        .then(outcome => outcomeSchema.parse(outcome))
        .catch(throwBillingError),
    restore: () => storeKit.syncTransactions().then(readEntitlement).catch(throwBillingError),
    entitlement: () => readEntitlement().catch(throwBillingError),
    subscribe(listener) {
      const subscription = storeKit.onTransactionUpdate(listener);
      return () => subscription.remove();
    },
  };
}

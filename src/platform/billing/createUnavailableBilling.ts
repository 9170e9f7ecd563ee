import { BillingError, type Billing } from '../../shared/services/Billing';

const rejectRequest = () => Promise.reject(new BillingError('unavailable'));

/** Google Play sells only through its Billing Library, which the app does not include. */
export function createUnavailableBilling(): Billing {
  return {
    getProducts: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    entitlement: rejectRequest,
    subscribe: () => () => undefined,
  };
}

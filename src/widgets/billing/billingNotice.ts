import type { PurchaseResult, RestoreResult } from '../../features/billing/billingThunks';

/** A result that needs an explanation. */
export type BillingNotice = Exclude<
  PurchaseResult | RestoreResult,
  'purchased' | 'restored' | 'cancelled'
>;

const INFORMATIONAL_NOTICES: BillingNotice[] = ['pending', 'nothingToRestore', 'unavailable'];

export function isErrorNotice(notice: BillingNotice): boolean {
  return !INFORMATIONAL_NOTICES.includes(notice);
}

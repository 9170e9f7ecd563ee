import { checkEntitlement } from '../../features/billing/billingThunks';
import type { StartFeature } from './RuntimeContext';

/** The refresh never waits for the store: a changed entitlement causes another refresh. */
export const startBilling: StartFeature = ({ services, store, runTask, subscribeToForeground }) => {
  const runCheck = () => runTask('check entitlement', () => store.dispatch(checkEntitlement()));
  runCheck();
  return [subscribeToForeground(runCheck), services.billing.subscribe(runCheck)];
};

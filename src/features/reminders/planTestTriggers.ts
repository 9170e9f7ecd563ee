import type { Trigger } from '../../shared/services/Notifier';
import { buildTestTrigger, TEST_NOTICE_ID } from './buildNotices';
import type { PlanInput } from './PlanInput';

/** Long enough to lock the phone. */
export const TEST_DELAY_SECONDS = 10;

/** The test reminder, if any. It is planned like the others, so it counts against the budget. */
export function planTestTriggers(input: PlanInput): Trigger[] {
  const { isTestRequested, pending, now, areAlarmsIntact, defaultSound } = input;
  if (isTestRequested) {
    return [buildTestTrigger(now.instant + TEST_DELAY_SECONDS * 1000, defaultSound)];
  }
  return pending.filter(
    ({ id, fireAt }) => id === TEST_NOTICE_ID && (areAlarmsIntact || fireAt > now.instant),
  );
}

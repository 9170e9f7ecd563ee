import type { ClockReading } from '../../shared/datetime/clockReading';
import type { Medication } from '../medications/medicationSchema';
import { getRuleAt } from '../schedules/getRuleAt';
import { getPlanPosition } from '../schedules/planPosition';
import type { Dose } from './doseEvent';
import { canQuickLog } from './doseStatus';
import { isListedToday } from './todaySummary';

/** The amount that the form suggests. In a phased plan it is the current or the nearest stage's. */
export function getDefaultAmount(medication: Medication, now: ClockReading) {
  const rule = getRuleAt(medication, now.dateTime);
  const { unit } = rule;
  if (rule.type !== 'phased') {
    return { amount: rule.amount, unit };
  }
  const position = getPlanPosition(rule, now.date);
  const nearestPhase = rule.phases[now.date < rule.startDate ? 0 : rule.phases.length - 1];
  const phase = position?.kind === 'phase' ? position : nearestPhase;
  return { amount: phase?.amount ?? rule.amount, unit };
}

/** The latest scheduled dose on Today that a user who logs an extra dose may mean instead. */
export function findUnloggedDose<Item extends Dose>(
  doses: readonly Item[],
  medicationId: string,
  now: ClockReading,
): Item | undefined {
  return doses
    .filter(dose => dose.medicationId === medicationId)
    .filter(dose => (dose.status === 'missed' ? isListedToday(dose, now) : canQuickLog(dose, now)))
    .pop();
}

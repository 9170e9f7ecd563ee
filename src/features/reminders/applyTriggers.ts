import type { Notifier, Trigger } from '../../shared/services/Notifier';
import type { Services } from '../../shared/services/Services';
import { isConfirmed } from '../doses/doseEvent';
import { isSameContent } from './buildDoseNotification';
import { TOP_UP_ID_PREFIX } from './buildNotices';
import type { PlanInput } from './PlanInput';

export type ApplyResult = {
  /** Planned triggers that the OS does not hold. */
  missing: Trigger[];
  /** False when `schedule` was skipped or rejected a trigger, even one that is still listed. */
  isComplete: boolean;
};

function isSameTrigger(first: Trigger, second: Trigger): boolean {
  return (
    first.fireAt === second.fireAt &&
    first.followUpEventIds.join() === second.followUpEventIds.join() &&
    isSameContent(first, second)
  );
}

async function cancelSurplus(notifier: Notifier, surplus: Trigger[], { events }: PlanInput) {
  let remaining = surplus;
  for (const { id } of surplus.length > 0 ? events.filter(isConfirmed) : []) {
    const carriers = remaining.filter(({ eventIds }) => eventIds.includes(id));
    if (carriers.length > 0) {
      const areFollowUps = carriers.every(({ followUpEventIds }) => followUpEventIds.includes(id));
      await (areFollowUps ? notifier.cancelFollowUps(id) : notifier.cancel(id));
      remaining = remaining.filter(trigger => !carriers.includes(trigger));
    }
  }
  if (remaining.length > 0) {
    await notifier.cancelTriggers(remaining.map(({ id }) => id));
  }
}

/**
 * Cancels the surplus, then schedules the rest, nearest first. A rejected trigger does not stop the
 * others. A failed cancellation rejects, because scheduling could then exceed the OS limit.
 * Without the permission it schedules nothing, and cancels only triggers that would now be wrong.
 */
export async function applyTriggers(
  { notifier, logger, clock }: Services,
  triggers: readonly Trigger[],
  input: PlanInput,
): Promise<ApplyResult> {
  const plannedById = new Map(triggers.map(trigger => [trigger.id, trigger]));
  const surplus = input.pending.filter(trigger => {
    const planned = plannedById.get(trigger.id);
    if (!planned) {
      // Without a replacement, the earlier top-up notice still marks the end of the triggers.
      return input.hasPermission || !trigger.id.startsWith(TOP_UP_ID_PREFIX);
    }
    return !isSameTrigger(planned, trigger);
  });
  const listedIds = new Set(
    input.pending.filter(trigger => !surplus.includes(trigger)).map(({ id }) => id),
  );
  await cancelSurplus(notifier, surplus, input);
  if (!input.hasPermission) {
    return { missing: triggers.filter(({ id }) => !listedIds.has(id)), isComplete: false };
  }

  const result: ApplyResult = { missing: [], isComplete: true };
  for (const trigger of triggers) {
    const isListed = listedIds.has(trigger.id);
    if (isListed && (input.areAlarmsIntact || trigger.fireAt <= input.now.instant)) {
      continue;
    }
    try {
      await notifier.schedule(trigger);
    } catch (error) {
      result.isComplete = false;
      if (!isListed) {
        result.missing.push(trigger);
      }
      // A trigger that fell due during the refresh is rejected by design.
      if (trigger.fireAt > clock.getNow()) {
        logger.logError('schedule trigger', error);
      }
    }
  }
  return result;
}

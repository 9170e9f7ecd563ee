import { readClock } from '../../shared/datetime/clockReading';
import type { Trigger } from '../../shared/services/Notifier';
import type { Services } from '../../shared/services/Services';
import type { AppThunk } from '../../shared/store/thunk';
import { getFormatter } from '../localization/formatter';
import { planSupplyNotices } from '../supply/planSupplyNotices';
import { applyTriggers } from './applyTriggers';
import { buildPauseNotice, TEST_NOTICE_ID } from './buildNotices';
import { configureNotifier } from './configureNotifier';
import { flushOutbox } from './flushOutbox';
import { planDisplayedChanges } from './planDisplayedChanges';
import type { PlanInput } from './PlanInput';
import { planReminders, type ReminderPlan } from './planReminders';
import { readReminderSources } from './readReminderSources';
import {
  listDoseTriggerTimes,
  type ReminderLedger,
  storedLedger,
  toOutboxEntries,
} from './reminderLedger';
import { remindersUpdated, selectReminders, selectTestStatus } from './remindersSlice';

/** The clock is read after the OS's lists, so a trigger missing from them is never still ahead. */
async function readSnapshot(
  { notifier, database, clock, logger }: Services,
  cached: ReminderLedger | null,
) {
  const pending = await notifier.getPendingTriggers();
  const displayed = await notifier.getDisplayedNotifications();
  return database.transaction(async tx => {
    const now = readClock(clock);
    const persistedLedger = await storedLedger.read(tx);
    const ledger = cached ?? persistedLedger;
    const overdue = pending.filter(({ fireAt }) => fireAt <= now.instant);
    const sources = await readReminderSources(tx, now, [
      ...[...overdue, ...displayed].flatMap(({ eventIds }) => eventIds),
      ...ledger.outbox.map(({ eventId }) => eventId),
    ]);
    // A fault in the supply forecast must not stop dose reminders.
    const supplyNotices = await planSupplyNotices(tx, sources.medications, now).catch(error => {
      logger.logError('plan supply notices', error);
      return [];
    });
    return { ...sources, supplyNotices, pending, displayed, ledger, persistedLedger };
  });
}

async function updateDisplayed({ notifier }: Services, input: PlanInput, plan: ReminderPlan) {
  const { dismissedIds, replacements } = planDisplayedChanges(input, plan);
  if (dismissedIds.length > 0) {
    await notifier.dismissNotifications(dismissedIds);
  }
  for (const notification of replacements) {
    await notifier.replaceDisplayed(notification);
  }
}

/** Announces newly paused medications once it can. Resolves the ids that have been announced. */
async function announcePause({ notifier, logger }: Services, input: PlanInput) {
  const { pausedMedicationIds, ledger, defaultSound, hasPermission } = input;
  const announcedIds = pausedMedicationIds.filter(id => ledger.pausedMedicationIds.includes(id));
  if (!hasPermission || announcedIds.length === pausedMedicationIds.length) {
    return announcedIds;
  }
  try {
    await notifier.display(buildPauseNotice(pausedMedicationIds.length, defaultSound));
    return pausedMedicationIds;
  } catch (error) {
    logger.logError('display pause notice', error);
    return announcedIds;
  }
}

/** Displays the notices that are due, and resolves the ledger that records the whole refresh. */
async function completeLedger(
  services: Services,
  input: PlanInput,
  { ledger, triggers, doses }: ReminderPlan,
  missing: readonly Trigger[],
): Promise<ReminderLedger> {
  // A rejected trigger is displayed when its time comes. A skipped one is never announced.
  const announced = triggers.filter(trigger => input.hasPermission || !missing.includes(trigger));
  const outbox = input.hasPermission ? [...ledger.outbox, ...missing.flatMap(toOutboxEntries)] : [];
  const missingIds = missing.map(({ id }) => id);
  return {
    ...ledger,
    scheduledTimes: listDoseTriggerTimes(announced),
    outbox: await flushOutbox(services, outbox, doses),
    pausedMedicationIds: await announcePause(services, input),
    supplyNotices: ledger.supplyNotices.filter(({ id }) => !missingIds.includes(id)),
  };
}

/** Resolves the ledger when it differs from the stored copy. */
function synchronizeNotifier(isTestRequested: boolean): AppThunk<ReminderLedger | null> {
  return async (dispatch, getState, services) => {
    const { notifier, lifecycle, locale, logger, clock } = services;
    const permission = await notifier.permission();
    const restrictions = await notifier.getRestrictions();
    dispatch(remindersUpdated({ access: { ...restrictions, permission } }));
    await dispatch(configureNotifier());

    const state = selectReminders(getState());
    const { persistedLedger, ...snapshot } = await readSnapshot(services, state.ledger);
    // Each of these can invalidate an alarm without removing its trigger from the OS's list.
    const alarmConditions = [permission, restrictions.exactAlarms, snapshot.now.timeZone].join();
    const input: PlanInput = {
      ...snapshot,
      areAlarmsIntact: state.alarmConditions === alarmConditions,
      isAppActive: lifecycle.getState() === 'active',
      hasPermission: permission === 'granted',
      isTestRequested,
      formatter: getFormatter(locale),
    };
    const plan = planReminders(input);

    await updateDisplayed(services, input, plan).catch(error =>
      logger.logError('update displayed notifications', error),
    );
    const { missing, isComplete } = await applyTriggers(services, plan.triggers, input);
    const ledger = await completeLedger(services, input, plan, missing);
    const isTestMissing = missing.some(({ id }) => id === TEST_NOTICE_ID);
    dispatch(
      remindersUpdated({
        ledger,
        alarmConditions: isComplete || input.areAlarmsIntact ? alarmConditions : null,
        scheduledThrough: plan.scheduledThrough,
        hasSchedulingFailed:
          input.hasPermission && missing.some(({ fireAt }) => fireAt > clock.getNow()),
        ...(isTestRequested && { testStatus: isTestMissing ? 'failed' : 'scheduled' }),
      }),
    );
    return JSON.stringify(ledger) === JSON.stringify(persistedLedger) ? null : ledger;
  };
}

/** Brings the OS's pending and displayed notifications in line with the database and the clock. */
export function refreshReminders(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const isTestRequested = selectTestStatus(getState()) === 'requested';
    const changedLedger = await dispatch(synchronizeNotifier(isTestRequested)).catch(error => {
      dispatch(
        remindersUpdated({
          hasSchedulingFailed: true,
          ...(isTestRequested && { testStatus: 'failed' }),
        }),
      );
      throw error;
    });
    if (changedLedger) {
      await storedLedger.write(database, changedLedger);
    }
  };
}

import type { NotificationContent } from '../../shared/services/Notifier';
import { buildDoseNotification, isSameContent } from './buildDoseNotification';
import {
  PAUSE_NOTICE_ID,
  SUPPLY_ID_PREFIX,
  TOP_UP_ID_PREFIX,
  UNSAVED_ID_PREFIX,
} from './buildNotices';
import { parseDoseNotificationId } from './notificationId';
import type { PlanInput } from './PlanInput';
import type { ReminderPlan } from './planReminders';
import { findDoses, MAX_REMINDER_AGE_MS } from './reminderDose';

/** Android discards an app's new notifications while too many of them are displayed. */
const MAX_DISPLAYED_COUNT = 20;

export type DisplayedChanges = { dismissedIds: string[]; replacements: NotificationContent[] };

/** What a displayed notice should read now, or null when it is obsolete. */
function reviseNotice(notice: NotificationContent, input: PlanInput, plan: ReminderPlan) {
  if (notice.id.startsWith(UNSAVED_ID_PREFIX)) {
    return findDoses(plan.doses, notice.eventIds).length > 0 ? notice : null;
  }
  if (notice.id.startsWith(TOP_UP_ID_PREFIX)) {
    // It stands for doses that got no reminder, so it stays until the user has seen the app.
    return input.isAppActive ? null : notice;
  }
  if (notice.id.startsWith(SUPPLY_ID_PREFIX)) {
    return plan.supplyNotices.find(({ id }) => id === notice.id) ?? null;
  }
  if (notice.id === PAUSE_NOTICE_ID) {
    return input.pausedMedicationIds.length > 0 ? notice : null;
  }
  return notice;
}

/**
 * Keeps the displayed notifications true: each unconfirmed dose appears in its newest notification
 * only, in the current wording, and no other dose appears at all.
 */
export function planDisplayedChanges(input: PlanInput, plan: ReminderPlan): DisplayedChanges {
  const changes: DisplayedChanges = { dismissedIds: [], replacements: [] };
  const listedEventIds = new Set<string>();
  let keptCount = 0;

  function reviseNotification(notification: NotificationContent): NotificationContent | null {
    const key = parseDoseNotificationId(notification.id);
    if (!key) {
      return reviseNotice(notification, input, plan);
    }
    if (
      key.instant <= input.now.instant - MAX_REMINDER_AGE_MS ||
      keptCount >= MAX_DISPLAYED_COUNT
    ) {
      return null;
    }
    // It fired while the clock was wrong, and has been planned again.
    if (plan.triggers.some(({ id }) => id === notification.id)) {
      return null;
    }
    const eventIds = notification.eventIds.filter(eventId => !listedEventIds.has(eventId));
    eventIds.forEach(eventId => listedEventIds.add(eventId));
    const doses = findDoses(plan.doses, eventIds);
    return doses.length > 0 ? buildDoseNotification(key, doses, input.formatter) : null;
  }

  const getInstant = ({ id }: NotificationContent) => parseDoseNotificationId(id)?.instant ?? 0;
  const newestFirst = [...input.displayed].sort(
    (first, second) => getInstant(second) - getInstant(first),
  );
  for (const notification of newestFirst) {
    const revised = reviseNotification(notification);
    keptCount += revised ? 1 : 0;
    if (!revised) {
      changes.dismissedIds.push(notification.id);
    } else if (!isSameContent(revised, notification)) {
      changes.replacements.push(revised);
    }
  }
  return changes;
}

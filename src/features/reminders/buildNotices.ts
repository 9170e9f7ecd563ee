import type { NotificationContent, Trigger } from '../../shared/services/Notifier';
import type { SoundId } from '../../shared/sounds/soundIds';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import type { Medication } from '../medications/medicationSchema';
import type { SupplyNotice } from '../supply/planSupplyNotices';
import { getPrivateText, type NotificationText } from './describeDoses';

// A notice is a notification without action buttons.

export const PAUSE_NOTICE_ID = 'pause';
export const SUPPLY_ID_PREFIX = 'supply-';
export const TEST_NOTICE_ID = 'test';
export const TOP_UP_ID_PREFIX = 'topUp-';
export const UNSAVED_ID_PREFIX = 'unsaved-';

function buildNotice(id: string, text: NotificationText, sound: SoundId): NotificationContent {
  return { id, ...text, sound, category: 'notice', eventIds: [] };
}

function getNoticeText(name: 'topUp' | 'unsaved' | 'test') {
  return {
    title: i18n.t(`reminders:notice.${name}Title`),
    body: i18n.t(`reminders:notice.${name}Body`),
  };
}

export function buildTopUpTrigger(fireAt: number, sound: SoundId): Trigger {
  const notice = buildNotice(`${TOP_UP_ID_PREFIX}${fireAt}`, getNoticeText('topUp'), sound);
  return { ...notice, fireAt, followUpEventIds: [] };
}

export function buildPauseNotice(medicationCount: number, sound: SoundId): NotificationContent {
  const title = i18n.t('reminders:notice.pauseTitle', { count: medicationCount });
  return buildNotice(PAUSE_NOTICE_ID, { title, body: i18n.t('reminders:notice.pauseBody') }, sound);
}

export function buildSupplyNotice(
  { countId, runOutDate }: SupplyNotice,
  { name, sound, privateWording }: Medication,
  formatter: Formatter,
): NotificationContent {
  const date = formatter.formatDate(runOutDate, 'weekdayDayMonth');
  const text = privateWording
    ? getPrivateText()
    : {
        title: i18n.t('reminders:notice.supplyTitle', { name }),
        body: i18n.t('reminders:notice.supplyBody', { date }),
      };
  return buildNotice(`${SUPPLY_ID_PREFIX}${countId}`, text, sound);
}

/** Needs no database, and names no medication. Tapping it opens the doses of `source`. */
export function buildUnsavedNotice(source: NotificationContent): NotificationContent {
  const id = `${UNSAVED_ID_PREFIX}${source.id}`;
  return { ...buildNotice(id, getNoticeText('unsaved'), source.sound), eventIds: source.eventIds };
}

export function buildTestTrigger(fireAt: number, sound: SoundId): Trigger {
  const notice = buildNotice(TEST_NOTICE_ID, getNoticeText('test'), sound);
  return { ...notice, fireAt, followUpEventIds: [] };
}

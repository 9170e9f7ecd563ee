import { getDatePart, getTimePart } from '../../shared/datetime/localDateTime';
import type { LocalDate } from '../../shared/datetime/types';
import type { DoseEvent } from '../doses/doseEvent';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import { buildDosePhases } from './buildDosePhases';
import type { SnapshotSource } from './readSnapshotSource';
import type { SnapshotItem } from './snapshot';

/** `name` is null for a private dose. */
type ItemInput = { event: DoseEvent; name: string | null; timeZone: string };

/** The items of the previous call, by input. Logging one dose then rebuilds only its item. */
let cachedItems = new Map<string, SnapshotItem>();

function describeDose({ event, name }: ItemInput, formatter: Formatter) {
  if (name === null) {
    const title = i18n.t('homeWidget:privateDose');
    return { name, amount: null, unit: null, title, amountText: null };
  }
  const { amount, unit, placebo } = event;
  const amountText = placebo ? i18n.t('doses:tags.placebo') : formatter.formatAmount(amount, unit);
  return { name, amount, unit, title: name, amountText };
}

function buildItem(input: ItemInput, formatter: Formatter): SnapshotItem {
  const { event, timeZone } = input;
  const description = describeDose(input, formatter);
  const timeText = formatter.formatTimePart(event.scheduledAt);
  return {
    eventId: event.id,
    ...description,
    time: getTimePart(event.scheduledAt),
    status: event.recordedStatus ?? 'pending',
    updatedAt: event.updatedAt,
    timeText,
    takeLabel: i18n.t('doses:check.take', { name: description.title, time: timeText }),
    ...buildDosePhases(event, timeZone, formatter),
  };
}

export function buildItemsByDate(source: SnapshotSource, formatter: Formatter) {
  const { medications, events, lockEnabled, timeZone, localeSettings } = source;
  const publicMedications = medications.filter(item => !lockEnabled && !item.privateWording);
  const publicNames = new Map(publicMedications.map(({ id, name }) => [id, name]));
  const itemsByDate = new Map<LocalDate, SnapshotItem[]>();
  const previousItems = cachedItems;
  cachedItems = new Map();

  for (const event of events) {
    const input = { event, name: publicNames.get(event.medicationId) ?? null, timeZone };
    const key = JSON.stringify([input, localeSettings]);
    const item = previousItems.get(key) ?? buildItem(input, formatter);
    cachedItems.set(key, item);
    const date = getDatePart(event.scheduledAt);
    itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
  }
  return itemsByDate;
}

import { addDays, getEarlier, getLater, MAX_DATE } from '../../shared/datetime/localDate';
import { getDatePart, getStartOfDay, joinDateTime } from '../../shared/datetime/localDateTime';
import type { DateRange, LocalDateTime } from '../../shared/datetime/types';
import { generateSlots, type Slot } from './generateSlots';
import { getLastDate } from './planPosition';
import type { ScheduleRevision } from './scheduleSchema';

// Every `revisions` parameter holds one medication's revisions, ordered by `createdAt` and `id`.

export type RevisionTiming = Pick<ScheduleRevision, 'rule' | 'effectiveFrom' | 'suspended'>;

/** `revision` governs from its `effectiveFrom` up to, and excluding, `until`. */
type Segment<Revision> = { revision: Revision; until: LocalDateTime };

const SEARCH_STEP_DAYS = 32;

/** A slot is governed by the most recently created revision that is effective at its time. */
export function getTimeline<Revision extends RevisionTiming>(
  revisions: readonly Revision[],
): Segment<Revision>[] {
  const segments: Segment<Revision>[] = [];
  let until = getStartOfDay(MAX_DATE);
  for (const revision of [...revisions].reverse()) {
    if (revision.effectiveFrom < until) {
      segments.unshift({ revision, until });
      until = revision.effectiveFrom;
    }
  }
  return segments;
}

export function findGoverningRevision<Revision extends RevisionTiming>(
  revisions: readonly Revision[],
  dateTime: LocalDateTime,
): Revision | undefined {
  return [...revisions].reverse().find(revision => revision.effectiveFrom <= dateTime);
}

/** The revision that archived the medication, or undefined while it is active. */
export function findArchivingRevision<Revision extends RevisionTiming>(
  revisions: readonly Revision[],
): Revision | undefined {
  return revisions[revisions.map(({ suspended }) => suspended).lastIndexOf(false) + 1];
}

export function getSlotDateTime(slot: Slot): LocalDateTime {
  return joinDateTime(slot.date, slot.time);
}

function getActiveSegments(revisions: readonly RevisionTiming[]): Segment<RevisionTiming>[] {
  return getTimeline(revisions).filter(
    ({ revision }) => !revision.suspended && revision.rule.type !== 'asNeeded',
  );
}

function generateSegmentSlots({ revision, until }: Segment<RevisionTiming>, range: DateRange) {
  const from = getLater(range.from, getDatePart(revision.effectiveFrom));
  const to = getEarlier(range.to, getDatePart(until));
  if (from > to) {
    return [];
  }
  return generateSlots(revision.rule, { from, to }).filter(slot => {
    const dateTime = getSlotDateTime(slot);
    return dateTime >= revision.effectiveFrom && dateTime < until;
  });
}

/** A medication's slots in `range`, across all its revisions, sorted by date and time. */
export function generateRevisionSlots(
  revisions: readonly RevisionTiming[],
  range: DateRange,
): Slot[] {
  return getActiveSegments(revisions).flatMap(segment => generateSegmentSlots(segment, range));
}

/** Yields the slots at or after `start` in order. It is endless for a schedule without an end. */
export function* iterateSlots(
  revisions: readonly RevisionTiming[],
  start: LocalDateTime,
): Generator<Slot, void> {
  for (const segment of getActiveSegments(revisions)) {
    const { rule, effectiveFrom } = segment.revision;
    const lastDate = getEarlier(getLastDate(rule) ?? MAX_DATE, getDatePart(segment.until));
    let from = getLater(getDatePart(getLater(start, effectiveFrom)), rule.startDate);
    for (; from <= lastDate; from = addDays(from, SEARCH_STEP_DAYS)) {
      const slots = generateSegmentSlots(segment, {
        from,
        to: addDays(from, SEARCH_STEP_DAYS - 1),
      });
      yield* slots.filter(slot => getSlotDateTime(slot) >= start);
    }
  }
}

/** Up to `count` slots at or after `start`, however far ahead. */
export function findNextSlots(
  revisions: readonly RevisionTiming[],
  start: LocalDateTime,
  count: number,
): Slot[] {
  const slots: Slot[] = [];
  for (const slot of iterateSlots(revisions, start)) {
    slots.push(slot);
    if (slots.length >= count) {
      break;
    }
  }
  return slots;
}

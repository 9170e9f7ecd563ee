import type { Dose, DoseStatus } from '../doses/doseEvent';

export type DoseCounts = Record<DoseStatus, number>;

export const EMPTY_COUNTS: DoseCounts = { taken: 0, skipped: 0, missed: 0, pending: 0 };

export function countDoses(doses: readonly Pick<Dose, 'status'>[]): DoseCounts {
  const counts = { ...EMPTY_COUNTS };
  for (const { status } of doses) {
    counts[status]++;
  }
  return counts;
}

export function sumCounts(countsList: readonly DoseCounts[]): DoseCounts {
  return countsList.reduce(
    (sum, counts) => ({
      taken: sum.taken + counts.taken,
      skipped: sum.skipped + counts.skipped,
      missed: sum.missed + counts.missed,
      pending: sum.pending + counts.pending,
    }),
    EMPTY_COUNTS,
  );
}

/** The doses that have an outcome. A pending dose can still be taken on time, so it is left out. */
export function getDueCount({ taken, skipped, missed }: DoseCounts): number {
  return taken + skipped + missed;
}

export function getScheduledCount(counts: DoseCounts): number {
  return getDueCount(counts) + counts.pending;
}

/**
 * Taken / due, as a fraction rounded to whole percent, or null when nothing was due. It is 1 only
 * when every dose was taken, and 0 only when none was.
 */
export function getAdherence(counts: DoseCounts): number | null {
  const dueCount = getDueCount(counts);
  if (dueCount === 0) {
    return null;
  }
  const percent = Math.round((counts.taken * 100) / dueCount);
  const minPercent = counts.taken > 0 ? 1 : 0;
  const maxPercent = counts.taken < dueCount ? 99 : 100;
  return Math.min(Math.max(percent, minPercent), maxPercent) / 100;
}

export const DAY_MARKS = ['allTaken', 'partial', 'missed', 'planned', 'noDoses'] as const;

export type DayMark = (typeof DAY_MARKS)[number];

export function getDayMark(counts: DoseCounts): DayMark {
  const scheduledCount = getScheduledCount(counts);
  if (scheduledCount === 0) {
    return 'noDoses';
  }
  if (counts.missed > 0) {
    return 'missed';
  }
  if (counts.taken === scheduledCount) {
    return 'allTaken';
  }
  return counts.pending < scheduledCount ? 'partial' : 'planned';
}

import type { ClockReading } from '../../shared/datetime/clockReading';
import { getNotice } from './getNotice';
import type { HomeWidgetTap } from './homeWidgetTap';
import type {
  DayProgress,
  DoseAppearance,
  Notice,
  Snapshot,
  SnapshotItem,
  SnapshotTexts,
} from './snapshot';

// ios/DosedayWidget/SelectContent.swift makes the same selection.

export type ContentRow = {
  item: SnapshotItem;
  appearance: DoseAppearance;
  isLastNight: boolean;
  /** The instant until which a dose that was just taken keeps its row, or null. */
  heldUntil: number | null;
};

export type DayContent = {
  type: 'day';
  headline: string;
  dateText: string;
  progress: DayProgress | null;
  separator: string;
  /** Replaces the rows when no dose needs attention. */
  summary: Notice | null;
  /** In order of time. */
  rows: ContentRow[];
};

export type HomeWidgetContent = DayContent | { type: 'notice'; notice: Notice };

function isRowConfirmed({ status }: DoseAppearance): boolean {
  return status === 'taken' || status === 'skipped';
}

function listRows(snapshot: Snapshot, now: ClockReading, taps: readonly HomeWidgetTap[]) {
  return snapshot.days.flatMap(({ date, items }) =>
    items.flatMap((item): ContentRow[] => {
      const phase = item.phases.filter(({ from }) => from <= now.dateTime).pop();
      if (!phase || now.dateTime >= item.listedUntil) {
        return [];
      }
      const isLastNight = date < now.date;
      const tap = isRowConfirmed(phase.appearance)
        ? undefined
        : taps.find(
            ({ eventId, instant }) => eventId === item.eventId && instant > (item.updatedAt ?? 0),
          );
      const tapped = isLastNight ? snapshot.tappedLastNightAppearance : snapshot.tappedAppearance;
      const appearance = tap ? tapped : phase.appearance;
      const changedAt = tap?.instant ?? item.updatedAt ?? 0;
      const holdEnd = changedAt + snapshot.rowHoldMs;
      const isHeld =
        appearance.status === 'taken' && changedAt <= now.instant && now.instant < holdEnd;
      return [{ item, appearance, isLastNight, heldUntil: isHeld ? holdEnd : null }];
    }),
  );
}

/**
 * A held row counts as pending, so the rows stay in position after a tap. Within a rank, the
 * earliest pending doses and the latest of the others are listed.
 */
function limitRows(rows: readonly ContentRow[], maxRowCount: number): ContentRow[] {
  const isPending = (row: ContentRow) => row.heldUntil !== null || row.appearance.headline !== null;
  const nextRow = rows.find(isPending);
  return rows
    .map((row, index) => ({
      row,
      index,
      rank: row === nextRow || row.heldUntil !== null ? 0 : row.appearance.rank,
      order: isPending(row) ? index : -index,
    }))
    .sort((first, second) => first.rank - second.rank || first.order - second.order)
    .slice(0, maxRowCount)
    .sort((first, second) => first.index - second.index)
    .map(({ row }) => row);
}

function getIdleHeadline(todayRows: readonly ContentRow[], texts: SnapshotTexts): string {
  if (todayRows.length === 0) {
    return texts.nothingDue;
  }
  return todayRows.every(row => isRowConfirmed(row.appearance)) ? texts.allDone : texts.ended;
}

/** What the widget shows at `now`. `taps` are those that the app has not imported yet. */
export function selectContent(
  snapshot: Snapshot | null,
  now: ClockReading,
  maxRowCount: number,
  taps: readonly HomeWidgetTap[] = [],
): HomeWidgetContent {
  const day = snapshot?.days.find(({ date }) => date === now.date);
  if (!snapshot || !day) {
    return { type: 'notice', notice: snapshot?.notice ?? getNotice('expired') };
  }
  const { texts } = snapshot;
  const rows = listRows(snapshot, now, taps);
  const todayRows = rows.filter(row => !row.isLastNight);
  const takenCount = todayRows.filter(row => row.appearance.status === 'taken').length;
  const headline =
    todayRows.find(row => row.appearance.headline !== null)?.appearance.headline ??
    getIdleHeadline(todayRows, texts);
  const isSettled = rows.every(
    row => !row.isLastNight && row.heldUntil === null && isRowConfirmed(row.appearance),
  );
  return {
    type: 'day',
    headline: isSettled ? texts.today : headline,
    dateText: day.dateText,
    progress: day.progress[takenCount] ?? null,
    separator: texts.separator,
    summary: isSettled ? { title: headline, message: day.laterDoseText } : null,
    rows: isSettled ? [] : limitRows(rows, maxRowCount),
  };
}

/** The instant at which the last of the held rows is released, or null when none is held. */
export function getHoldEnd(content: HomeWidgetContent): number | null {
  const instants = content.type === 'day' ? content.rows.flatMap(row => row.heldUntil ?? []) : [];
  return instants.length > 0 ? Math.max(...instants) : null;
}

import type { LocalDate, LocalDateTime, LocalTime } from '../../shared/datetime/types';
import type { DisplayStatus } from '../doses/describeDoseStatus';
import type { DoseStatus } from '../doses/doseEvent';

// ios/DosedayWidget/Snapshot.swift declares the same types. All times are wall-clock values, so a
// stored snapshot follows a change of time zone.

/** Increment on an incompatible change, together with `Snapshot.supportedVersion` in Swift. */
export const SNAPSHOT_VERSION = 1;

export type DoseAppearance = {
  status: DisplayStatus;
  statusText: string;
  /** Whether the check button logs the dose. Otherwise it opens the app. */
  canLog: boolean;
  /** When not all doses fit, the lowest ranks are listed. */
  rank: number;
  /** The header's title while this is the next dose. Null unless the dose is pending. */
  headline: string | null;
};

export type DosePhase = { from: LocalDateTime; appearance: DoseAppearance };

export type SnapshotItem = {
  eventId: string;
  /** `name`, `amount`, `unit` and `amountText` are null for a private dose. */
  name: string | null;
  amount: number | null;
  unit: string | null;
  time: LocalTime;
  /** The status that the user recorded. `phases` holds the one that follows the clock. */
  status: DoseStatus;
  updatedAt: number | null;
  title: string;
  timeText: string;
  amountText: string | null;
  takeLabel: string;
  /** In order. The dose is listed from the first phase until `listedUntil`. */
  phases: DosePhase[];
  listedUntil: LocalDateTime;
};

export type DayProgress = { fraction: number; text: string; label: string };

export type SnapshotDay = {
  date: LocalDate;
  dateText: string;
  /** Describes the first dose of a later day. */
  laterDoseText: string;
  /** Indexed by the number of doses taken. Empty on a day without doses. */
  progress: DayProgress[];
  items: SnapshotItem[];
};

export type Notice = { title: string; message: string };

export type SnapshotTexts = {
  today: string;
  allDone: string;
  ended: string;
  nothingDue: string;
  separator: string;
};

export type Snapshot = {
  version: number;
  /** Makes a change of zone rewrite the snapshot, which reloads WidgetKit's absolute timeline. */
  timeZone: string;
  /** Replaces the doses, and `days` is then empty. */
  notice: Notice | null;
  texts: SnapshotTexts;
  /** The appearance of a dose with a tap that the app has not imported, on its day and after it. */
  tappedAppearance: DoseAppearance;
  tappedLastNightAppearance: DoseAppearance;
  /** How long a dose keeps its row after it is taken, so that a double tap cannot log the next. */
  rowHoldMs: number;
  /** Every time at which the widget's content changes, in order. */
  redrawTimes: LocalDateTime[];
  /** Yesterday through today + 7. */
  days: SnapshotDay[];
};

/** Returns null when `json` is null or was written by another version of the app. */
export function parseSnapshot(json: string | null): Snapshot | null {
  const snapshot: Snapshot | null = JSON.parse(json ?? 'null');
  return snapshot?.version === SNAPSHOT_VERSION ? snapshot : null;
}

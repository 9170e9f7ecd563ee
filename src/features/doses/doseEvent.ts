import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';

import { compareStrings } from '../../shared/collections';
import type { LocalDateTime } from '../../shared/datetime/types';

/** Part of the data format: changing it would give every dose a second id. */
const DOSE_EVENT_NAMESPACE = parseUuid('6f1d7c52-8b0e-4c7a-9d43-5a2e91b7c0f8');

/** Rows exist through this many days after today. Later days are projected. */
export const STORED_DAYS_AHEAD = 7;

export const DOSE_STATUSES = ['pending', 'taken', 'skipped', 'missed'] as const;

export type DoseStatus = (typeof DOSE_STATUSES)[number];

/** A scheduled dose, whether stored or projected. */
export type Dose = {
  medicationId: string;
  scheduledAt: LocalDateTime;
  status: DoseStatus;
  /** When the dose was taken or skipped. */
  actionAt: LocalDateTime | null;
  amount: number;
  unit: string;
  placebo: boolean;
};

export type DoseEvent = Dose & {
  id: string;
  /** The status that the user last set, which is what syncs. Null until the user acts. */
  recordedStatus: DoseStatus | null;
  /** Null until the user acts. */
  updatedAt: number | null;
  /** Epoch milliseconds. Local to this device. */
  snoozedUntil: number | null;
  /** True for an undone event whose slot no longer exists. */
  hidden: boolean;
};

/** The same dose has the same id on every device and in every zone. */
export function getDoseEventId(dose: Pick<Dose, 'medicationId' | 'scheduledAt'>): string {
  return createNameBasedUuid(`${dose.medicationId}/${dose.scheduledAt}`, DOSE_EVENT_NAMESPACE);
}

export function isConfirmed({ status }: Pick<Dose, 'status'>): boolean {
  return status === 'taken' || status === 'skipped';
}

export function compareByScheduledAt(first: Dose, second: Dose): number {
  return compareStrings(first.scheduledAt, second.scheduledAt);
}

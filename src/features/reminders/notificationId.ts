/**
 * `dose` is a planned trigger, `late` replaces triggers that did not fire, and `zone` announces
 * doses that a zone change moved into the past.
 */
const DOSE_NOTIFICATION_KINDS = ['dose', 'late', 'zone'] as const;

export type DoseNotificationKind = (typeof DOSE_NOTIFICATION_KINDS)[number];

export type DoseNotificationKey = { kind: DoseNotificationKind; instant: number };

export function formatDoseNotificationId({ kind, instant }: DoseNotificationKey): string {
  return `${kind}-${instant}`;
}

/** Null for the id of a notice. */
export function parseDoseNotificationId(id: string): DoseNotificationKey | null {
  const [prefix, instant] = id.split('-');
  const kind = DOSE_NOTIFICATION_KINDS.find(candidate => candidate === prefix);
  return kind ? { kind, instant: Number(instant) } : null;
}

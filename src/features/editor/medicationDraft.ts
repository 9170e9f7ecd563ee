import type { Settings } from '../../shared/database/settingsRepository';
import { getWeekday } from '../../shared/datetime/localDate';
import type { LocalDate, LocalTime } from '../../shared/datetime/types';
import { FREE_SOUND_IDS, type SoundId } from '../../shared/sounds/soundIds';
import type { Formatter } from '../localization/formatter';
import type { Medication } from '../medications/medicationSchema';
import { getTimeAmounts } from '../schedules/generateSlots';
import type { CycleSpec, Schedule, ScheduleRule, ScheduleType } from '../schedules/scheduleSchema';

export type TimeDraft = { time: LocalTime; amount: string };

/** `key` identifies the phase while the list is reordered. */
export type PhaseDraft = { key: number; lengthDays: number | null; amount: string };

/**
 * Amounts are text, and a count is null while its text is invalid. The fields of every schedule
 * type are present, so that switching the type loses no input.
 */
export type RuleDraft = {
  type: ScheduleType;
  amount: string;
  unit: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
  times: TimeDraft[];
  hasTimeAmounts: boolean;
  weekdays: number[];
  intervalDays: number | null;
  activeDays: number | null;
  pauseDays: number | null;
  pauseKind: CycleSpec['pauseKind'];
  phases: PhaseDraft[];
};

export type MedicationDraft = RuleDraft &
  Omit<Schedule, 'rule'> & { name: string; notes: string; sound: SoundId; privateWording: boolean };

export type DraftField = keyof MedicationDraft;

function createRuleDraft(startDate: LocalDate): RuleDraft {
  return {
    type: 'daily',
    amount: '',
    unit: 'mg',
    startDate,
    endDate: null,
    times: [{ time: '08:00', amount: '' }],
    hasTimeAmounts: false,
    weekdays: [getWeekday(startDate)],
    intervalDays: 2,
    activeDays: 21,
    pauseDays: 7,
    pauseKind: 'pause',
    phases: [{ key: 0, lengthDays: 7, amount: '' }],
  };
}

export function createDraft(
  today: LocalDate,
  { defaultSound, plus }: Pick<Settings, 'defaultSound' | 'plus'>,
): MedicationDraft {
  return {
    ...createRuleDraft(today),
    name: '',
    notes: '',
    sound: plus || FREE_SOUND_IDS.includes(defaultSound) ? defaultSound : 'chime',
    privateWording: false,
    repeatMinutes: null,
    repeatMax: 0,
  };
}

export function toRuleDraft(rule: ScheduleRule, { formatDecimal }: Formatter): RuleDraft {
  const timeAmounts = getTimeAmounts(rule);
  const times = rule.times.map(time => ({
    time,
    amount: timeAmounts ? formatDecimal(timeAmounts[time] ?? rule.amount) : '',
  }));
  return {
    ...createRuleDraft(rule.startDate),
    type: rule.type,
    // A phased rule's `amount` is that of its first phase, which must not carry over to another type.
    amount: rule.type === 'phased' ? '' : formatDecimal(rule.amount),
    unit: rule.unit,
    endDate: rule.endDate ?? null,
    hasTimeAmounts: timeAmounts !== undefined,
    ...(times.length > 0 && { times }),
    ...(rule.type === 'weekdays' && { weekdays: rule.weekdays }),
    ...(rule.type === 'interval' && { intervalDays: rule.intervalDays }),
    ...(rule.type === 'cycle' && rule.cycle),
    ...(rule.type === 'phased' && {
      phases: rule.phases.map(({ lengthDays, amount }, key) => ({
        key,
        lengthDays,
        amount: formatDecimal(amount),
      })),
    }),
  };
}

export function toDraft(medication: Medication, formatter: Formatter): MedicationDraft {
  const { name, notes, sound, privateWording } = medication;
  const { rule, repeatMinutes, repeatMax } = medication.schedule;
  const details = { name, notes, sound, privateWording };
  return { ...toRuleDraft(rule, formatter), ...details, repeatMinutes, repeatMax };
}

export function supportsTimeAmounts(type: ScheduleType): boolean {
  return type !== 'phased' && type !== 'asNeeded';
}

export function usesTimeAmounts(draft: RuleDraft): boolean {
  return draft.hasTimeAmounts && supportsTimeAmounts(draft.type);
}

export function listChangedFields(baseline: MedicationDraft, draft: MedicationDraft): DraftField[] {
  return (Object.keys(baseline) as DraftField[]).filter(
    field => JSON.stringify(baseline[field]) !== JSON.stringify(draft[field]),
  );
}

/** A three-way merge: `nextBaseline`, with the fields in which `draft` differs from `baseline`. */
export function rebaseDraft(
  draft: MedicationDraft,
  baseline: MedicationDraft,
  nextBaseline: MedicationDraft,
): MedicationDraft {
  const changes = listChangedFields(baseline, draft).map(field => [field, draft[field]]);
  return { ...nextBaseline, ...Object.fromEntries(changes) };
}

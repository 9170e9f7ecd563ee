import { z } from 'zod';

import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import { medicationInputSchema } from '../medications/medicationSchema';
import { parseAmount } from '../medications/parseAmount';
import { createAmountTextSchema } from '../medications/textSchemas';
import { isSameRule } from '../schedules/scheduleEdit';
import { type ScheduleRule, scheduleRuleSchema } from '../schedules/scheduleSchema';
import {
  type MedicationDraft,
  type RuleDraft,
  toRuleDraft,
  usesTimeAmounts,
} from './medicationDraft';

type DraftPath = (string | number)[];

/** Replaces an invalid amount, so that the other fields can be validated and previewed. */
const FALLBACK_AMOUNT = 1;

/** Returns unvalidated input for `scheduleRuleSchema`. Fields of other types are ignored. */
function buildRuleInput(draft: RuleDraft, readAmount: (text: string, path: DraftPath) => number) {
  const { type, unit, startDate, weekdays, intervalDays, activeDays, pauseDays, pauseKind } = draft;
  if (type === 'asNeeded') {
    return { type, unit, startDate, times: [], amount: readAmount(draft.amount, ['amount']) };
  }
  const times = draft.times.map(({ time }) => time);
  const common = { type, unit, startDate, times, ...(draft.endDate && { endDate: draft.endDate }) };
  if (type === 'phased') {
    const phases = draft.phases.map(({ lengthDays, amount }, index) => ({
      lengthDays,
      amount: readAmount(amount, ['phases', index, 'amount']),
    }));
    return { ...common, phases, amount: phases[0]?.amount };
  }
  const days = { weekdays, intervalDays, cycle: { activeDays, pauseDays, pauseKind } };
  if (!usesTimeAmounts(draft)) {
    return { ...common, ...days, amount: readAmount(draft.amount, ['amount']) };
  }
  const entries = draft.times.map(
    ({ time, amount }, index) => [time, readAmount(amount, ['times', index, 'amount'])] as const,
  );
  return { ...common, ...days, timeAmounts: Object.fromEntries(entries), amount: entries[0]?.[1] };
}

export function readAmountText(text: string, formatter: Formatter): number | null {
  const parsed = parseAmount(text, formatter.decimalSeparator);
  return parsed.ok ? parsed.value : null;
}

/** The rule for previews: an invalid amount is replaced. Null while the timing is invalid. */
export function previewRule(draft: RuleDraft, formatter: Formatter): ScheduleRule | null {
  const input = buildRuleInput(draft, text => readAmountText(text, formatter) ?? FALLBACK_AMOUNT);
  return scheduleRuleSchema.safeParse(input).data ?? null;
}

/** Returns `storedRule` when `rule` is only its normalized form, so that no revision is added. */
export function preserveStoredRule(
  rule: ScheduleRule,
  storedRule: ScheduleRule | undefined,
  formatter: Formatter,
): ScheduleRule {
  const normalized = storedRule && previewRule(toRuleDraft(storedRule, formatter), formatter);
  return normalized && isSameRule(normalized, rule) ? storedRule : rule;
}

function describeIssue(issue: z.core.$ZodIssue, field: PropertyKey | undefined): string {
  if (issue.code === 'too_big' && typeof issue.input === 'string') {
    return i18n.t('editor:errors.tooLong', { max: issue.maximum, length: issue.input.length });
  }
  const hasOwnMessage =
    field === 'name' || field === 'weekdays' || field === 'startDate' || field === 'endDate';
  return i18n.t(`editor:errors.${hasOwnMessage ? field : 'dayCount'}`);
}

/** Converts a draft with `medicationInputSchema`, and reports issues at the draft's own paths. */
export function createDraftSchema(formatter: Formatter) {
  const amountTextSchema = createAmountTextSchema(formatter);

  return z.custom<MedicationDraft>().transform((draft, context) => {
    const rule = buildRuleInput(draft, (text, path) => {
      const { data, error } = amountTextSchema.safeParse(text);
      error?.issues.forEach(({ message }) => context.addIssue({ code: 'custom', message, path }));
      return data ?? FALLBACK_AMOUNT;
    });
    const result = medicationInputSchema.safeParse({ ...draft, rule }, { reportInput: true });
    for (const issue of result.error?.issues ?? []) {
      const path = issue.path.filter(key => key !== 'rule' && key !== 'cycle');
      context.addIssue({ code: 'custom', message: describeIssue(issue, path[0]), path });
    }
    return result.data ?? z.NEVER;
  });
}

import { createFakeLocale } from '../../../dev/fakes/createFakeLocale';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { buildMedicationInput, buildRule } from '../../../dev/testing/medicationInputs';
import { getFormatter } from '../localization/formatter';
import { readMedication } from '../medications/medicationRepository';
import { updateMedication } from '../medications/saveMedication';
import type { ScheduleRule } from '../schedules/scheduleSchema';
import { describeEmptySchedule } from './describeOutlook';
import { changeCycleLengths, changeScheduleType } from './draftEdits';
import { createDraftSchema, preserveStoredRule } from './draftSchema';
import { createDraft, type MedicationDraft, toRuleDraft } from './medicationDraft';
import { saveMedicationEdit } from './saveMedicationEdit';

const TODAY = '2027-06-10';
const formatter = getFormatter(createFakeLocale('de-DE'));
const schema = createDraftSchema(formatter);

function buildDraft(overrides: Partial<MedicationDraft> = {}): MedicationDraft {
  const draft = createDraft(TODAY, { defaultSound: 'chime', plus: false });
  return { ...draft, name: 'Metformin', amount: '500', ...overrides };
}

test.each<Partial<ScheduleRule>>([
  { type: 'daily', amount: 1.125, endDate: '2027-07-01' },
  { type: 'weekdays', weekdays: [1, 5] },
  { type: 'interval', intervalDays: 30 },
  { type: 'cycle', cycle: { activeDays: 24, pauseDays: 4, pauseKind: 'placebo' } },
  { type: 'phased', phases: [500, 0.25].map(amount => ({ lengthDays: 3, amount })) },
  { type: 'asNeeded', times: [] },
])('converts a $type rule to a draft and back', fields => {
  const rule = buildRule(fields);
  expect(schema.parse(buildDraft(toRuleDraft(rule, formatter))).rule).toEqual(rule);
});

test('asks for the amount when a phased plan changes to another type', () => {
  const phases = [40, 5].map(amount => ({ lengthDays: 7, amount }));
  const draft = toRuleDraft(buildRule({ type: 'phased', phases, amount: 40 }), formatter);
  const { error } = schema.safeParse(buildDraft({ ...draft, type: 'daily' }));
  expect(error?.issues).toMatchObject([{ path: ['amount'] }]);
});

test('preserves a stored rule that overrides the amount at only some times', () => {
  const stored = buildRule({ times: ['08:00', '20:00'], timeAmounts: { '08:00': 250 } });
  const { rule } = schema.parse(buildDraft(toRuleDraft(stored, formatter)));
  expect(preserveStoredRule(rule, stored, formatter)).toBe(stored);
});

test.each<[string, Partial<MedicationDraft>]>([
  ['name', { name: '  ' }],
  ['notes', { notes: 'x'.repeat(501) }],
  ['amount', { amount: '1.000' }],
  ['weekdays', { type: 'weekdays', weekdays: [] }],
  ['intervalDays', { type: 'interval', intervalDays: null }],
  ['pauseDays', { type: 'cycle', pauseDays: null }],
  ['endDate', { endDate: '2027-06-09' }],
  ['times.0.amount', { hasTimeAmounts: true }],
  ['phases.0.lengthDays', { type: 'phased', phases: [{ key: 0, lengthDays: null, amount: '1' }] }],
])('reports one issue at %s', (path, overrides) => {
  const { error } = schema.safeParse(buildDraft(overrides));
  expect(error?.issues.map(issue => issue.path.join('.'))).toEqual([path]);
});

test('ignores invalid fields of other schedule types', () => {
  const draft = buildDraft({ weekdays: [], intervalDays: null, activeDays: null });
  expect(schema.parse(draft).rule).toEqual(buildRule());
});

test.each([
  [true, 'harp'],
  [false, 'chime'],
])('with a paid default sound and plus=%s, starts with %s', (plus, expected) => {
  expect(createDraft(TODAY, { defaultSound: 'harp', plus }).sound).toBe(expected);
});

test('starts a new plan today, and restores the start date with the stored type', () => {
  const baseline = buildDraft({ startDate: '2027-01-01' });
  const phased = { ...baseline, ...changeScheduleType(baseline, baseline, 'phased', TODAY) };
  expect(phased.startDate).toBe(TODAY);
  expect(changeScheduleType(phased, baseline, 'daily', TODAY).startDate).toBe('2027-01-01');
});

test('keeps the current day of a stored cycle when its length changes', () => {
  const baseline = buildDraft({ type: 'cycle', startDate: '2027-04-07' });
  expect(changeCycleLengths(baseline, baseline, { pauseDays: 4 }, TODAY)).toEqual({
    pauseDays: 4,
    startDate: '2027-06-02',
  });
});

test.each<[RegExp, Partial<ScheduleRule>]>([
  [/already ended/, { startDate: '2027-06-01', endDate: '2027-06-09' }],
  [/No dose day/, { type: 'weekdays', weekdays: [1], endDate: '2027-06-13' }],
])('describes a schedule without doses as %s', (expected, fields) => {
  expect(describeEmptySchedule(buildRule(fields), TODAY)).toMatch(expected);
});

test('rejects an edit that is based on an outdated medication', async () => {
  const app = await createTestApp();
  const id = await app.addMedication();
  const outdated = await readMedication(app.services.database, id);
  await app.run(updateMedication(id, buildMedicationInput({ notes: 'With food' })));

  const edit = saveMedicationEdit(outdated, buildMedicationInput({ name: 'Other' }), null);
  await expect(app.run(edit)).rejects.toThrow('changed after the editor read it');
  app.runtime.stop();
});

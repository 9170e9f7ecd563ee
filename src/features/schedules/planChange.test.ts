import { buildRule } from '../../../dev/testing/medicationInputs';
import { findPlanChanges } from './planChange';
import type { ScheduleRule } from './scheduleSchema';

const buildRevision = (rule: Partial<ScheduleRule>, effectiveFrom = '2027-06-10T00:00') => ({
  rule: buildRule(rule),
  effectiveFrom,
  suspended: false,
});

const phased = buildRevision({
  type: 'phased',
  phases: [
    { lengthDays: 7, amount: 5 },
    { lengthDays: 7, amount: 10 },
  ],
});

describe('findPlanChanges', () => {
  it.each([
    ['2027-06-10', []],
    ['2027-06-17', [{ kind: 'stageStart', stage: 2, amount: 10, previousAmount: 5 }]],
    ['2027-06-18', []],
    ['2027-06-23', [{ kind: 'lastDay' }]],
    ['2027-06-24', [{ kind: 'ended' }]],
    ['2027-06-25', []],
  ])('describes a phased plan on %s', (date, expected) => {
    expect(findPlanChanges([phased], date)).toMatchObject(expected);
  });

  it('reports the first day of a pause', () => {
    const cycle = { activeDays: 21, pauseDays: 7, pauseKind: 'pause' } as const;
    expect(findPlanChanges([buildRevision({ type: 'cycle', cycle })], '2027-07-01')).toEqual([
      { kind: 'pauseStart', dayCount: 7 },
    ]);
  });

  it('reports no end when a later revision continues the medication', () => {
    const revisions = [phased, buildRevision({}, '2027-06-26T00:00')];
    expect(findPlanChanges(revisions, '2027-06-23')).toEqual([]);
  });

  it('reports nothing for an archived medication', () => {
    const archived = { ...phased, effectiveFrom: '2027-06-12T09:00', suspended: true };
    expect(findPlanChanges([phased, archived], '2027-06-17')).toEqual([]);
  });
});

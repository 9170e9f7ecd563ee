import { invalidateDoseEvents } from '../../shared/database/doseEventInvalidations';
import { fromJsonColumn, toJsonColumn } from '../../shared/database/jsonColumn';
import { MAX_DATE } from '../../shared/datetime/localDate';
import { getDatePart } from '../../shared/datetime/localDateTime';
import type { SqlExecutor, SqlValue } from '../../shared/services/Database';
import { getTimeAmounts } from './generateSlots';
import type { ScheduleRevision, ScheduleRule, ScheduleType } from './scheduleSchema';

type ScheduleRow = {
  id: string;
  medication_id: string;
  type: ScheduleType;
  weekdays: string | null;
  interval_days: number | null;
  start_date: string;
  end_date: string | null;
  times: string;
  time_amounts: string | null;
  amount: number;
  unit: string;
  repeat_minutes: ScheduleRevision['repeatMinutes'];
  repeat_max: number;
  effective_from: string;
  suspended: number;
  created_at: number;
  cycle: string | null;
  phases: string | null;
};

function toRule(row: ScheduleRow): ScheduleRule {
  const fields = {
    type: row.type,
    startDate: row.start_date,
    endDate: row.end_date ?? undefined,
    times: fromJsonColumn(row.times),
    amount: row.amount,
    unit: row.unit,
    timeAmounts: fromJsonColumn(row.time_amounts),
    weekdays: fromJsonColumn(row.weekdays),
    intervalDays: row.interval_days ?? undefined,
    cycle: fromJsonColumn(row.cycle),
    phases: fromJsonColumn(row.phases),
  };
  // A rule is validated before it is stored, so the columns that are set match its type.
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as ScheduleRule;
}

async function selectRevisions(
  db: SqlExecutor,
  condition: string,
  params: SqlValue[],
): Promise<ScheduleRevision[]> {
  const rows = await db.query<ScheduleRow>(
    `SELECT *,
       (SELECT json_object(
          'activeDays', active_days, 'pauseDays', pause_days, 'pauseKind', pause_kind)
        FROM cycle_specs WHERE schedule_id = id) AS cycle,
       (SELECT nullif(json_group_array(
          json_object('lengthDays', length_days, 'amount', phases.amount) ORDER BY position), '[]')
        FROM phases WHERE schedule_id = id) AS phases
     FROM schedules WHERE ${condition} ORDER BY medication_id, created_at, id`,
    params,
  );
  return rows.map(row => ({
    id: row.id,
    medicationId: row.medication_id,
    rule: toRule(row),
    repeatMinutes: row.repeat_minutes,
    repeatMax: row.repeat_max,
    effectiveFrom: row.effective_from,
    suspended: row.suspended === 1,
    createdAt: row.created_at,
  }));
}

export function readAllRevisions(db: SqlExecutor): Promise<ScheduleRevision[]> {
  return selectRevisions(db, 'TRUE', []);
}

export function readMedicationRevisions(
  db: SqlExecutor,
  medicationId: string,
): Promise<ScheduleRevision[]> {
  return selectRevisions(db, 'medication_id = ?', [medicationId]);
}

export function readRevisionsByIds(
  db: SqlExecutor,
  ids: readonly string[],
): Promise<ScheduleRevision[]> {
  return selectRevisions(db, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

/** Stores a revision that has no row yet, and invalidates the dose events that it governs. */
export async function insertRevision(tx: SqlExecutor, revision: ScheduleRevision): Promise<void> {
  const { id, rule } = revision;
  await tx.execute(
    `INSERT INTO schedules (
       id, medication_id, type, weekdays, interval_days, start_date, end_date, times, time_amounts,
       amount, unit, repeat_minutes, repeat_max, effective_from, suspended, created_at
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      revision.medicationId,
      rule.type,
      rule.type === 'weekdays' ? toJsonColumn(rule.weekdays) : null,
      rule.type === 'interval' ? rule.intervalDays : null,
      rule.startDate,
      rule.endDate ?? null,
      toJsonColumn(rule.times),
      toJsonColumn(getTimeAmounts(rule)),
      rule.amount,
      rule.unit,
      revision.repeatMinutes,
      revision.repeatMax,
      revision.effectiveFrom,
      Number(revision.suspended),
      revision.createdAt,
    ],
  );
  if (rule.type === 'cycle') {
    await tx.execute(
      'INSERT INTO cycle_specs (schedule_id, active_days, pause_days, pause_kind) VALUES (?, ?, ?, ?)',
      [id, rule.cycle.activeDays, rule.cycle.pauseDays, rule.cycle.pauseKind],
    );
  }
  if (rule.type === 'phased') {
    await tx.execute(
      `INSERT INTO phases (schedule_id, position, length_days, amount)
       SELECT ?, key, value ->> 'lengthDays', value ->> 'amount' FROM json_each(?)`,
      [id, toJsonColumn(rule.phases)],
    );
  }
  const from = getDatePart(revision.effectiveFrom);
  await invalidateDoseEvents(tx, revision.medicationId, { from, to: MAX_DATE });
}

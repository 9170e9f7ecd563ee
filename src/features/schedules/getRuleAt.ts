import type { LocalDateTime } from '../../shared/datetime/types';
import { findGoverningRevision } from './revisionTimeline';
import type { ScheduleRevision, ScheduleRule } from './scheduleSchema';

/** The rule in effect at `dateTime`. Before the first revision it is the latest rule. */
export function getRuleAt(
  medication: { revisions: readonly ScheduleRevision[]; schedule: ScheduleRevision },
  dateTime: LocalDateTime,
): ScheduleRule {
  return (findGoverningRevision(medication.revisions, dateTime) ?? medication.schedule).rule;
}

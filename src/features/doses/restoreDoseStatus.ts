import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { type DoseEvent, isConfirmed } from './doseEvent';
import { selectDoseEvents } from './doseEventRepository';
import { undoDoses } from './doseThunks';
import { applyStatusChanges } from './recordDoseStatus';

/**
 * Returns a dose to the status and the time that it has in `previous`, also when Undo has hidden the
 * event or travel has made that time later than the local time.
 */
export function restoreDoseStatus(previous: DoseEvent): AppThunk<string[]> {
  const { id, status, actionAt, amount, unit, placebo } = previous;
  if (!isConfirmed(previous)) {
    return undoDoses([id]);
  }
  return commitChange(async (tx, now) => {
    const stored = await selectDoseEvents(tx, 'FROM dose_events AS event WHERE id = ?', [id]);
    // An undone event takes the amount of its slot, which an edit can have changed.
    const events = stored.map(event => ({ ...event, amount, unit, placebo, hidden: false }));
    return applyStatusChanges(tx, now, events, event =>
      event.status === status && event.actionAt === actionAt ? null : { status, actionAt },
    );
  });
}

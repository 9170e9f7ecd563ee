import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { recordDoseStatus } from '../doses/recordDoseStatus';

/** Logs missed doses as taken at their scheduled times. Resolves the ids that changed. */
export function takeMissedDoses(eventIds: readonly string[]): AppThunk<string[]> {
  return commitChange((tx, now) =>
    recordDoseStatus(tx, now, eventIds, ({ status, scheduledAt }) =>
      status === 'missed' ? { status: 'taken', actionAt: scheduledAt } : null,
    ),
  );
}

import type { AppThunk } from '../../shared/store/thunk';
import type { DoseEvent } from './doseEvent';
import { skipDose, takeDose, undoDoses } from './doseThunks';

/** Returns a dose to the status, and the taken time, that it has in `previous`. */
export function restoreDoseStatus(previous: DoseEvent): AppThunk<string[]> {
  const { id, status, actionAt } = previous;
  if (status === 'taken') {
    return takeDose(id, actionAt ?? undefined);
  }
  return status === 'skipped' ? skipDose(id) : undoDoses([id]);
}

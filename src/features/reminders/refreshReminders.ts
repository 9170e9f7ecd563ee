import type { AppThunk } from '../../shared/store/thunk';

export function refreshReminders(): AppThunk {
  return async () => {};
}

import type { AppThunk } from '../../shared/store/thunk';

export function importHomeWidgetActions(): AppThunk {
  return async () => {};
}

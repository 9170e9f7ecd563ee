import type { AppThunk } from '../../shared/store/thunk';

export function updateHomeWidget(): AppThunk {
  return async () => {};
}

import { useRef, useState } from 'react';

import { useServices } from '../../shared/services/ServicesContext';
import { type AppThunk, useAppDispatch } from '../../shared/store/thunk';

/**
 * Runs a sheet's writes one at a time, whichever buttons start them. A failure sets `hasFailed`
 * and leaves the sheet open with its input.
 */
export function useSheetSave() {
  const { logger } = useServices();
  const dispatch = useAppDispatch();
  const isSavingRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function save<Result>(change: AppThunk<Result>, onSaved?: (result: Result) => void) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setHasFailed(false);
    try {
      const result = await dispatch(change);
      onSaved?.(result);
    } catch (error) {
      logger.logError('save dose', error);
      setHasFailed(true);
    } finally {
      isSavingRef.current = false;
    }
  }

  return { save, hasFailed };
}

export type SheetSave = ReturnType<typeof useSheetSave>['save'];

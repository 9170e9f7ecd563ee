import { readClock } from '../../shared/datetime/clockReading';
import type { AppThunk } from '../../shared/store/thunk';
import { actionFilesImported } from './homeWidgetSlice';
import { parseTap, recordTap } from './homeWidgetTap';

/**
 * Records the iOS widget's taps, oldest first. `updateHomeWidget` deletes their files. This is a
 * refresh step, so it avoids `commitChange`, which would start another refresh.
 */
export function importHomeWidgetActions(): AppThunk {
  return async (dispatch, _getState, { homeWidgetStorage, database, clock, logger }) => {
    const files = await homeWidgetStorage.readActionFiles();
    if (files.length === 0) {
      return;
    }
    const taps = files.flatMap(({ name, content }) => {
      const tap = parseTap(content);
      if (!tap) {
        logger.logError('import widget action', new Error(`Action file "${name}" is corrupt`));
      }
      return tap ?? [];
    });
    taps.sort((first, second) => first.instant - second.instant);

    await database.transaction(async tx => {
      const now = readClock(clock);
      for (const tap of taps) {
        await recordTap(tx, now, tap);
      }
    });
    dispatch(actionFilesImported(files.map(({ name }) => name)));
  };
}

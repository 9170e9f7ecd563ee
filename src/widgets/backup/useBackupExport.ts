import { useCallback, useContext, useEffect, useState } from 'react';

import { writeBackupFile } from '../../features/backup/writeBackupFile';
import { updateSettings } from '../../features/settings/settingsSlice';
import type { TemporaryFile } from '../../shared/services/Files';
import { useServices } from '../../shared/services/ServicesContext';
import { useAppDispatch } from '../../shared/store/thunk';
import { ContentVisibilityContext } from '../../shared/ui/ContentVisibilityContext';
import { useProgressTask } from './useProgressTask';

type ExportState =
  | { status: 'idle' | 'sharing' | 'failed' }
  | { status: 'written'; file: TemporaryFile };

/** Writes the backup, opens the share sheet, and records the date unless that is dismissed. */
export function useBackupExport() {
  const services = useServices();
  const dispatch = useAppDispatch();
  const isContentVisible = useContext(ContentVisibilityContext);
  const { progress, runTask, cancelTask } = useProgressTask();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  const handleError = useCallback(
    (error: unknown) => {
      services.logger.logError('export backup', error);
      setState({ status: 'failed' });
    },
    [services],
  );

  // The share sheet waits for the app lock, because it would open above the lock screen.
  useEffect(() => {
    async function shareFile(file: TemporaryFile) {
      setState({ status: 'sharing' });
      if ((await file.share()) === 'shared') {
        await dispatch(updateSettings({ lastBackupAt: services.clock.getNow() }));
      }
      setState({ status: 'idle' });
    }
    if (state.status === 'written' && isContentVisible) {
      shareFile(state.file).catch(handleError);
    }
  }, [dispatch, handleError, isContentVisible, services, state]);

  async function startExport(): Promise<void> {
    setState({ status: 'idle' });
    const file = await runTask(options => writeBackupFile(services, options)).catch(handleError);
    if (file) {
      setState({ status: 'written', file });
    }
  }

  return { status: state.status, progress, startExport, cancelExport: cancelTask };
}

import { useCallback, useContext, useEffect, useState } from 'react';

import type { ProgressOptions } from '../../features/backup/backupFormat';
import type { TemporaryFile } from '../../shared/services/Files';
import { useServices } from '../../shared/services/ServicesContext';
import { ContentVisibilityContext } from '../../shared/ui/ContentVisibilityContext';
import { useProgressTask } from '../backup/useProgressTask';

type ExportRequest = {
  /** Resolves null when it was cancelled. */
  writeFile(options: ProgressOptions): Promise<TemporaryFile | null>;
  /** Not called when the share sheet is dismissed. */
  onShared?(): Promise<void>;
};

type ExportState =
  | { status: 'idle' | 'sharing' | 'failed' }
  | { status: 'written'; file: TemporaryFile; onShared: ExportRequest['onShared'] };

/** Writes a file, then opens the share sheet. A failure is logged under `operation`. */
export function useFileExport(operation: string) {
  const { logger } = useServices();
  const isContentVisible = useContext(ContentVisibilityContext);
  const { progress, runTask, cancelTask } = useProgressTask();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  const handleError = useCallback(
    (error: unknown) => {
      logger.logError(operation, error);
      setState({ status: 'failed' });
    },
    [logger, operation],
  );

  // The share sheet waits for the app lock, because it would open above the lock screen.
  useEffect(() => {
    if (state.status === 'written' && isContentVisible) {
      setState({ status: 'sharing' });
      state.file
        .share()
        .then(result => (result === 'shared' ? state.onShared?.() : undefined))
        .then(() => setState({ status: 'idle' }), handleError);
    }
  }, [handleError, isContentVisible, state]);

  async function startExport({ writeFile, onShared }: ExportRequest): Promise<void> {
    setState({ status: 'idle' });
    const file = await runTask(writeFile).catch(handleError);
    if (file) {
      setState({ status: 'written', file, onShared });
    }
  }

  return { status: state.status, progress, startExport, cancelExport: cancelTask };
}

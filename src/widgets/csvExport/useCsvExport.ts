import { useCallback, useContext, useEffect, useRef, useState } from 'react';

import { writeCsvFile } from '../../features/csvExport/writeCsvFile';
import type { DateRange } from '../../shared/datetime/types';
import type { TemporaryFile } from '../../shared/services/Files';
import { useServices } from '../../shared/services/ServicesContext';
import { ContentVisibilityContext } from '../../shared/ui/ContentVisibilityContext';

export type CsvExportState =
  | { status: 'idle' | 'sharing' | 'failed' }
  | { status: 'writing'; writtenRowCount: number }
  | { status: 'written'; file: TemporaryFile };

/** Writes the file, then opens the share sheet. Unmounting cancels the export. */
export function useCsvExport() {
  const services = useServices();
  const isContentVisible = useContext(ContentVisibilityContext);
  const controllerRef = useRef<AbortController | null>(null);
  const [state, setState] = useState<CsvExportState>({ status: 'idle' });

  const handleError = useCallback(
    (error: unknown) => {
      services.logger.logError('export CSV', error);
      setState({ status: 'failed' });
    },
    [services],
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  // The share sheet would otherwise hand over the log from above the lock screen.
  useEffect(() => {
    if (state.status === 'written' && isContentVisible) {
      setState({ status: 'sharing' });
      state.file.share().then(() => setState({ status: 'idle' }), handleError);
    }
  }, [handleError, isContentVisible, state]);

  async function startExport(range: DateRange): Promise<void> {
    controllerRef.current = new AbortController();
    const onProgress = (writtenRowCount: number) =>
      setState({ status: 'writing', writtenRowCount });
    onProgress(0);
    try {
      const { signal } = controllerRef.current;
      const file = await writeCsvFile(services, range, { signal, onProgress });
      setState(file ? { status: 'written', file } : { status: 'idle' });
    } catch (error) {
      handleError(error);
    }
  }

  return { state, startExport, cancelExport: () => controllerRef.current?.abort() };
}

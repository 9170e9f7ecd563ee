import { writeBackupFile } from '../../features/backup/writeBackupFile';
import { updateSettings } from '../../features/settings/settingsSlice';
import { useServices } from '../../shared/services/ServicesContext';
import { useAppDispatch } from '../../shared/store/thunk';
import { useFileExport } from '../fileExport/useFileExport';

/** Writes the backup, opens the share sheet, and records the date unless that is dismissed. */
export function useBackupExport() {
  const services = useServices();
  const dispatch = useAppDispatch();
  const fileExport = useFileExport('export backup');

  return {
    ...fileExport,
    startExport: () =>
      fileExport.startExport({
        writeFile: options => writeBackupFile(services, options),
        onShared: () => dispatch(updateSettings({ lastBackupAt: services.clock.getNow() })),
      }),
  };
}

import { useState } from 'react';

import { BackupFileError } from '../../features/backup/backupFormat';
import { type Backup, readBackupFile } from '../../features/backup/readBackupFile';
import { restoreBackup } from '../../features/backup/restoreBackup';
import { useServices } from '../../shared/services/ServicesContext';
import { useAppDispatch } from '../../shared/store/thunk';
import { useProgressTask } from './useProgressTask';

export type RestoreStep =
  | { name: 'choose' }
  | { name: 'rejected'; fileName: string; error: BackupFileError }
  | { name: 'review'; fileName: string; backup: Backup; hasFailed: boolean }
  | { name: 'done'; hasChanges: boolean };

export function useRestoreFlow() {
  const { files, lifecycle, logger } = useServices();
  const dispatch = useAppDispatch();
  const { progress, runTask, cancelTask } = useProgressTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'choose' });

  async function chooseFile(): Promise<void> {
    let fileName = '';
    try {
      const file = await files.pickFile();
      if (!file) {
        return;
      }
      fileName = file.name;
      setStep({ name: 'choose' });
      const backup = await runTask(options => readBackupFile(file, lifecycle, options));
      if (backup) {
        setStep({ name: 'review', fileName, backup, hasFailed: false });
      }
    } catch (error) {
      if (error instanceof BackupFileError) {
        setStep({ name: 'rejected', fileName, error });
      } else {
        logger.logError('read backup', error);
        setStep({ name: 'rejected', fileName, error: new BackupFileError('unreadable') });
      }
    }
  }

  async function confirmRestore(): Promise<void> {
    if (step.name !== 'review') {
      return;
    }
    try {
      const { records } = step.backup;
      const storedCount = await runTask(options => dispatch(restoreBackup(records, options)));
      if (storedCount !== null) {
        setStep({ name: 'done', hasChanges: storedCount > 0 });
      }
    } catch (error) {
      logger.logError('restore backup', error);
      setStep({ ...step, hasFailed: true });
    }
  }

  return { step, progress, chooseFile, confirmRestore, cancelTask };
}

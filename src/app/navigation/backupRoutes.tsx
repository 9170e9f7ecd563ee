import { BackupScreen } from '../../screens/backup/BackupScreen';
import { RestoreBackupScreen } from '../../screens/backup/RestoreBackupScreen';
import { RootStack } from './RootStack';

export const backupRoutes = (
  <>
    <RootStack.Screen name="Backup" component={BackupScreen} />
    <RootStack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
  </>
);

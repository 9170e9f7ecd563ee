import { ArchiveDuplicateScreen } from '../../screens/sync/ArchiveDuplicateScreen';
import { JoinSyncScreen } from '../../screens/sync/JoinSyncScreen';
import { RecoveryCodeScreen } from '../../screens/sync/RecoveryCodeScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';
import { SyncServerScreen } from '../../screens/sync/SyncServerScreen';
import { sheetScreenOptions } from '../../shared/ui/sheet/sheetScreenOptions';
import { RootStack } from './RootStack';

export const syncRoutes = (
  <>
    <RootStack.Screen name="Sync" component={SyncScreen} />
    <RootStack.Screen name="JoinSync" component={JoinSyncScreen} />
    <RootStack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
    <RootStack.Screen name="SyncServer" component={SyncServerScreen} />
    <RootStack.Screen
      name="ArchiveDuplicate"
      component={ArchiveDuplicateScreen}
      options={sheetScreenOptions}
    />
  </>
);

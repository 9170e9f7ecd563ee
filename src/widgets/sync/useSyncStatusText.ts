import { useFormatter } from '../../features/localization/useFormatter';
import { describeSyncStatus, type SyncStatusText } from '../../features/sync/describeSyncStatus';
import { useSyncStatus } from '../../features/sync/syncSlice';
import { useNow } from '../../shared/store/clockSlice';

export function useSyncStatusText(): SyncStatusText {
  return describeSyncStatus(useSyncStatus(), useNow(), useFormatter());
}

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { useSyncStatus } from '../../features/sync/syncSlice';
import { spacing } from '../../shared/theme/metrics';
import { FeatureRow } from '../../shared/ui/FeatureRow';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { useSyncStatusText } from './useSyncStatusText';

const APPEARANCES = {
  upToDate: { icon: CloudCheck, tone: 'success' },
  working: { icon: RefreshCw, tone: 'accent' },
  offline: { icon: CloudOff, tone: 'secondary' },
  failed: { icon: CloudAlert, tone: 'warning' },
} as const;

export function SyncStatusView() {
  const { progress } = useSyncStatus();
  const { state, title, details } = useSyncStatusText();
  return (
    <View style={styles.container}>
      <FeatureRow {...APPEARANCES[state]} title={title} description={details.join('\n')} />
      {progress?.phase === 'upload' && (
        <ProgressBar progress={progress.fraction} accessibilityLabel={title} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });

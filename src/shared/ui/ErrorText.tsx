import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type ErrorTextProps = { message: string | undefined; style?: StyleProp<ViewStyle> };

/** An inline error, announced when it appears. Renders nothing without `message`. */
export function ErrorText({ message, style }: ErrorTextProps) {
  const { fontScale } = useTheme();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.row, style]}>
      <View style={{ paddingTop: 2 * fontScale }}>
        <Icon icon={CircleAlert} tone="error" size={16 * fontScale} />
      </View>
      <Text role="alert" variant="label" tone="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});

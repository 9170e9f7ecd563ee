import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../theme/useTheme';

/** Dims what is behind a sheet or dialog, and is its close button. */
export function Backdrop({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={t('close')}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}

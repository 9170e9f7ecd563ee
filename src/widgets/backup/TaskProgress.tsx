import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { Text } from '../../shared/ui/Text';

type TaskProgressProps = { label: string; progress: number; onCancel(): void };

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps) {
  const { t } = useTranslation(['backup', 'common']);
  const percent = useFormatter().formatPercent(progress);
  return (
    <View style={styles.container}>
      <Text variant="label" tone="secondary" isTabular isCentered>
        {t('progress', { step: label, percent })}
      </Text>
      <View style={styles.bar}>
        <ProgressBar progress={progress} accessibilityLabel={label} />
      </View>
      <Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});

import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReminderProblem } from '../../features/reminders/reminderProblems';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { FeatureRow } from '../../shared/ui/FeatureRow';
import { Text } from '../../shared/ui/Text';
import { useFixProblem } from './useFixProblem';

type CheckRowProps = { title: string; status: string; problem: ReminderProblem | undefined };

/** One requirement of delivery. With a `problem`, it adds the explanation and the remedy. */
export function CheckRow({ title, status, problem }: CheckRowProps) {
  const { t } = useTranslation('reminders');
  const buildFixAction = useFixProblem();
  return (
    <View style={styles.row}>
      <FeatureRow
        icon={problem ? TriangleAlert : Check}
        tone={problem ? 'warning' : 'success'}
        title={title}
        description={status}
      />
      {problem && (
        <>
          <Text variant="label">{t(`problem.${problem}.message`)}</Text>
          <Button {...buildFixAction(problem)} variant="tinted" isCompact />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.inset, paddingVertical: 14 },
});

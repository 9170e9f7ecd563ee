import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { useFormatter } from '../../features/localization/useFormatter';
import { useMedication } from '../../features/medications/medicationsSlice';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { SplitRow } from '../../shared/ui/SplitRow';
import { Text } from '../../shared/ui/Text';

type DoseQuestionProps = {
  dose: DoseEvent;
  isDisabled: boolean;
  onAnswer(isTaken: boolean, name: string): Promise<void>;
};

export function DoseQuestion({ dose, isDisabled, onAnswer }: DoseQuestionProps) {
  const { t } = useTranslation('today');
  const name = useMedication(dose.medicationId)?.name ?? '';
  const time = useFormatter().formatTimePart(dose.scheduledAt);
  return (
    <Card variant="content">
      <View>
        <Text role="heading" variant="bodyStrong">
          {t('question.title', { time })}
        </Text>
        <Text variant="label" tone="secondary">
          {t('question.message', { name })}
        </Text>
      </View>
      <SplitRow weights={[2, 3]}>
        <Button
          variant="secondary"
          isCompact
          isDisabled={isDisabled}
          label={t('question.no')}
          accessibilityLabel={t('question.noLabel', { name, time })}
          onPress={() => onAnswer(false, name)}
        />
        <Button
          variant="tinted"
          isCompact
          isDisabled={isDisabled}
          icon={Check}
          label={t('question.yes')}
          accessibilityLabel={t('question.yesLabel', { name, time })}
          onPress={() => onAnswer(true, name)}
        />
      </SplitRow>
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeLastTaken } from '../../features/doses/describeLastTaken';
import { useLastTakenAt } from '../../features/doses/doseQueries';
import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication } from '../../features/medications/medicationSchema';
import { useToday } from '../../shared/store/clockSlice';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Avatar } from '../../shared/ui/Avatar';
import { IconCircle } from '../../shared/ui/IconCircle';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Row } from '../../shared/ui/Row';
import { Text } from '../../shared/ui/Text';

export const AsNeededRow = memo(function AsNeededRowView({
  medication,
}: {
  medication: Medication;
}) {
  const { id, name } = medication;
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { data: lastTakenAt } = useLastTakenAt(id);
  const lastTaken = lastTakenAt !== undefined && describeLastTaken(lastTakenAt, today, formatter);

  return (
    <Row
      aria-label={joinLabels(t('logDoseOf', { name }), lastTaken)}
      leading={!isLargeText && <Avatar id={id} name={name} size={36} />}
      indicator={<IconCircle icon={Plus} size={36} />}
      onPress={() => navigation.navigate('ExtraDoseSheet', { medicationId: id })}
      style={styles.row}
    >
      <Text variant="bodyMedium">{name}</Text>
      {lastTaken ? (
        <Text variant="label" tone="secondary">
          {lastTaken}
        </Text>
      ) : null}
    </Row>
  );
});

// Matches a dose row's height and the center of its check button.
const styles = StyleSheet.create({
  row: { minHeight: 66, paddingRight: 14 },
});

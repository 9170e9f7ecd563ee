import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExtraDose } from '../../features/doses/extraDoseRepository';
import { useFormatter } from '../../features/localization/useFormatter';
import { useMedication } from '../../features/medications/medicationsSlice';
import { getRuleAt } from '../../features/schedules/getRuleAt';
import { DoseMark } from './DoseMark';
import { DoseRowLayout } from './DoseRowLayout';

export const ExtraDoseRow = memo(function ExtraDoseRowView({ dose }: { dose: ExtraDose }) {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const medication = useMedication(dose.medicationId);
  if (!medication) {
    return null;
  }

  const isAsNeeded = getRuleAt(medication, dose.takenAt).type === 'asNeeded';
  return (
    <DoseRowLayout
      medication={medication}
      time={formatter.formatTimePart(dose.takenAt)}
      amount={formatter.formatAmount(dose.amount, dose.unit)}
      status={t(isAsNeeded ? 'extra.asNeeded' : 'extra.additional')}
      statusTone="success"
      mark={<DoseMark status="taken" />}
      onPress={() => navigation.navigate('ExtraDoseSheet', { extraDoseId: dose.id })}
    />
  );
});

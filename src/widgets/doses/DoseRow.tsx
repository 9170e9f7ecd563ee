import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeDoseStatus, getDisplayStatus } from '../../features/doses/describeDoseStatus';
import { type Dose, type DoseEvent, isConfirmed } from '../../features/doses/doseEvent';
import { canQuickLog } from '../../features/doses/doseStatus';
import { useFormatter } from '../../features/localization/useFormatter';
import { useMedication } from '../../features/medications/medicationsSlice';
import { useNow } from '../../shared/store/clockSlice';
import { DoseMark } from './DoseMark';
import { DoseRowLayout } from './DoseRowLayout';
import { STATUS_TONES } from './statusTones';
import { useDoseTags } from './useDoseTags';
import { useQuickLog } from './useQuickLog';

/** Opens the dose's sheet and has a check button. A projected dose has no id and is read-only. */
export const DoseRow = memo(function DoseRowView({ dose }: { dose: Dose | DoseEvent }) {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const medication = useMedication(dose.medicationId);
  const tags = useDoseTags(dose);
  const logDoses = useQuickLog();
  if (!medication) {
    return null;
  }

  const { name } = medication;
  const time = formatter.formatTimePart(dose.scheduledAt);
  const displayStatus = getDisplayStatus(dose, now);
  const content = {
    medication,
    time,
    tags,
    amount: formatter.formatAmount(dose.amount, dose.unit),
    status: describeDoseStatus(dose, now, formatter),
    statusTone: STATUS_TONES[displayStatus],
  };
  if (!('id' in dose)) {
    return <DoseRowLayout {...content} />;
  }

  const openSheet = () => navigation.navigate('DoseSheet', { eventId: dose.id });
  const canLog = canQuickLog(dose, now);
  const sheetLabel = t(isConfirmed(dose) ? 'check.change' : 'check.log', { name, time });
  return (
    <DoseRowLayout
      {...content}
      onPress={openSheet}
      mark={<DoseMark status={displayStatus} canLog={canLog} />}
      markAction={
        canLog
          ? { label: t('check.take', { name, time }), onPress: () => logDoses([dose.id], name) }
          : { label: sheetLabel, onPress: openSheet }
      }
    />
  );
});

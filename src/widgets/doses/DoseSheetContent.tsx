import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { describeDoseStatus, getDisplayStatus } from '../../features/doses/describeDoseStatus';
import type { DoseEvent } from '../../features/doses/doseEvent';
import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication } from '../../features/medications/medicationSchema';
import type { LocalDateTime } from '../../shared/datetime/types';
import { useNow } from '../../shared/store/clockSlice';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Banner } from '../../shared/ui/Banner';
import { IconButton } from '../../shared/ui/IconButton';
import type { SheetController } from '../../shared/ui/sheet/useSheet';
import { Text } from '../../shared/ui/Text';
import { DoseFacts } from './DoseFacts';
import { DoseTags } from './DoseTags';
import { EarlyDoseNotice } from './EarlyDoseNotice';
import { SheetMedicationHeader } from './SheetMedicationHeader';
import { STATUS_TONES } from './statusTones';
import { TakenDoseForm } from './TakenDoseForm';
import { UntakenDoseForm } from './UntakenDoseForm';
import { useDoseSheetActions } from './useDoseSheetActions';
import { type DoseTag, useDoseTags } from './useDoseTags';

type DoseSheetContentProps = {
  event: DoseEvent;
  medication: Medication;
  lastTakenAt: LocalDateTime | null;
  sheet: SheetController;
};

export function DoseSheetContent({ event, medication, lastTakenAt, sheet }: DoseSheetContentProps) {
  const { t } = useTranslation(['doses', 'common']);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const actions = useDoseSheetActions(event, medication.name, sheet.close);
  // The form below has its own control for a snooze.
  const tags = useDoseTags(event).filter(tag => tag.kind !== 'snoozed');
  const statusTag: DoseTag = {
    kind: 'status',
    label: describeDoseStatus(event, now, formatter),
    tone: STATUS_TONES[getDisplayStatus(event, now)],
  };
  const openEditor = () => navigation.navigate('MedicationEditor', { medicationId: medication.id });

  return (
    <>
      <SheetMedicationHeader
        medication={medication}
        action={
          <IconButton
            icon={Pencil}
            variant="filled"
            tone="secondary"
            accessibilityLabel={t('sheet.edit')}
            onPress={() => sheet.closeThen(openEditor)}
          />
        }
      >
        <Text tone="secondary">
          {formatter.formatAmount(event.amount, event.unit)}
          {isLargeText ? '\n' : t('detailSeparator')}
          {formatter.formatRelativeDateTime(event.scheduledAt, now.date)}
        </Text>
        <DoseTags tags={[statusTag, ...tags]} />
      </SheetMedicationHeader>
      <EarlyDoseNotice dose={event} />
      <DoseFacts notes={medication.notes} lastTakenAt={lastTakenAt} />
      {event.status === 'taken' ? (
        <TakenDoseForm event={event} actions={actions} />
      ) : (
        <UntakenDoseForm event={event} medication={medication} actions={actions} />
      )}
      {actions.hasFailed && <Banner tone="error" message={t('common:saveFailed')} />}
    </>
  );
}

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { canSnooze } from '../../features/doses/snoozeTime';
import { isChoiceInFuture, type TakenTimeChoice } from '../../features/doses/takenTimeChoice';
import { isJustAfterMidnight } from '../../features/doses/todaySummary';
import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication } from '../../features/medications/medicationSchema';
import { selectHasPermission } from '../../features/reminders/remindersSlice';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { useNow } from '../../shared/store/clockSlice';
import { Button } from '../../shared/ui/Button';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { SplitRow } from '../../shared/ui/SplitRow';
import { usePausedMedicationIds } from '../billing/usePausedMedicationIds';
import { SnoozeControl } from './SnoozeControl';
import { TakenTimeField } from './TakenTimeField';
import type { DoseSheetActions } from './useDoseSheetActions';

type UntakenDoseFormProps = { event: DoseEvent; medication: Medication; actions: DoseSheetActions };

/** Logs a pending, missed or skipped dose. Taking a later day's dose needs a confirmation. */
export function UntakenDoseForm({ event, medication, actions }: UntakenDoseFormProps) {
  const { t } = useTranslation(['doses', 'common']);
  const formatter = useFormatter();
  const now = useNow();
  const isPaused = usePausedMedicationIds().includes(medication.id);
  const hasPermission = useSelector(selectHasPermission);
  const [choice, setChoice] = useState<TakenTimeChoice>({ kind: 'now' });
  const [isConfirming, setIsConfirming] = useState(false);
  const isLaterDay = getDatePart(event.scheduledAt) > now.date && !isJustAfterMidnight(event, now);
  const takeDose = () => actions.take(choice.kind === 'now' ? undefined : choice.dateTime);

  return (
    <>
      {hasPermission && medication.active && !isPaused && canSnooze(event, now) && (
        <SnoozeControl event={event} save={actions.save} />
      )}
      <TakenTimeField value={choice} onChange={setChoice} scheduledAt={event.scheduledAt} />
      <SplitRow weights={[2, 3]}>
        {event.status === 'skipped' ? (
          <Button
            variant="secondary"
            icon={Undo2}
            label={t('common:undo')}
            onPress={actions.undo}
          />
        ) : (
          <Button variant="secondary" label={t('sheet.skip')} onPress={actions.skip} />
        )}
        <Button
          variant={isLaterDay ? 'secondary' : 'gradient'}
          icon={isLaterDay ? undefined : Check}
          label={t(isLaterDay ? 'sheet.takenEarly' : 'sheet.taken')}
          isDisabled={isChoiceInFuture(choice, now)}
          onPress={isLaterDay ? () => setIsConfirming(true) : takeDose}
        />
      </SplitRow>
      {isLaterDay && (
        <ConfirmDialog
          isVisible={isConfirming}
          icon={CalendarClock}
          title={t('sheet.earlyTitle')}
          message={t('sheet.earlyMessage', {
            name: medication.name,
            time: formatter.formatRelativeDateTime(event.scheduledAt, now.date, true),
          })}
          confirmLabel={t('sheet.earlyConfirm')}
          onConfirm={() => {
            setIsConfirming(false);
            return takeDose();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

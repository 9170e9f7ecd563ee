import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseEvent } from '../../features/doses/doseEvent';
import {
  getChosenDateTime,
  isChoiceInFuture,
  type TakenTimeChoice,
} from '../../features/doses/takenTimeChoice';
import { useNow } from '../../shared/store/clockSlice';
import { Button } from '../../shared/ui/Button';
import { SplitRow } from '../../shared/ui/SplitRow';
import { TakenTimeField } from './TakenTimeField';
import type { DoseSheetActions } from './useDoseSheetActions';

type TakenDoseFormProps = { event: DoseEvent; actions: DoseSheetActions };

/** Corrects the time of a taken dose, or takes the entry back. */
export function TakenDoseForm({ event, actions }: TakenDoseFormProps) {
  const { t } = useTranslation(['doses', 'common']);
  const now = useNow();
  const recordedAt = event.actionAt ?? event.scheduledAt;
  const [editedChoice, setEditedChoice] = useState<TakenTimeChoice | null>(null);
  const choice = editedChoice ?? { kind: 'custom', dateTime: recordedAt };
  const takenAt = getChosenDateTime(choice, now);

  return (
    <>
      <TakenTimeField
        value={choice}
        onChange={setEditedChoice}
        scheduledAt={event.scheduledAt}
        recordedAt={recordedAt}
      />
      {takenAt === recordedAt ? (
        <SplitRow weights={[3, 2]}>
          <Button variant="secondary" label={t('sheet.changeToSkipped')} onPress={actions.skip} />
          <Button variant="tinted" icon={Undo2} label={t('common:undo')} onPress={actions.undo} />
        </SplitRow>
      ) : (
        <Button
          label={t('sheet.saveTime')}
          isDisabled={isChoiceInFuture(choice, now)}
          onPress={() => actions.correctTime(takenAt)}
        />
      )}
    </>
  );
}

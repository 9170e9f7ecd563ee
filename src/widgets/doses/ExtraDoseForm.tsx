import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useLastTakenAt } from '../../features/doses/doseQueries';
import { getDefaultAmount } from '../../features/doses/extraDoseDefaults';
import type { ExtraDose } from '../../features/doses/extraDoseRepository';
import { removeExtraDose, saveExtraDose } from '../../features/doses/extraDoseThunks';
import {
  getChosenDateTime,
  isChoiceInFuture,
  type TakenTimeChoice,
} from '../../features/doses/takenTimeChoice';
import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication } from '../../features/medications/medicationSchema';
import { createAmountTextSchema } from '../../features/medications/textSchemas';
import { readClock } from '../../shared/datetime/clockReading';
import { useServices } from '../../shared/services/ServicesContext';
import { useNow } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import type { SheetController } from '../../shared/ui/sheet/useSheet';
import { SplitRow } from '../../shared/ui/SplitRow';
import { AmountField } from '../inputs/AmountField';
import { DoseFacts } from './DoseFacts';
import { TakenTimeField } from './TakenTimeField';
import { UnloggedDoseNotice } from './UnloggedDoseNotice';
import { useDoseFeedback } from './useDoseFeedback';
import { useFrozenValue } from './useFrozenValue';
import { useSheetSave } from './useSheetSave';

type ExtraDoseFormProps = {
  medication: Medication;
  /** The dose to edit. Without it the form logs a new one. */
  dose?: ExtraDose;
  sheet: SheetController;
};

export function ExtraDoseForm({ medication, dose, sheet }: ExtraDoseFormProps) {
  const { id: medicationId, name, notes } = medication;
  const { t } = useTranslation(['doses', 'common']);
  const { clock } = useServices();
  const formatter = useFormatter();
  const now = useNow();
  const { save, hasFailed } = useSheetSave();
  const { showUndoToast } = useDoseFeedback();
  const lastTakenAt = useFrozenValue(useLastTakenAt(medicationId).data, sheet.isClosing);
  const [initial] = useState(
    () => dose ?? { id: createUuid(), ...getDefaultAmount(medication, now) },
  );
  const { id, unit } = initial;
  const [amountText, setAmountText] = useState(formatter.formatDecimal(initial.amount));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [choice, setChoice] = useState<TakenTimeChoice>(
    dose ? { kind: 'custom', dateTime: dose.takenAt } : { kind: 'now' },
  );
  const amount = createAmountTextSchema(formatter).safeParse(amountText);

  async function submitDose() {
    setIsSubmitted(true);
    if (!amount.success) {
      return;
    }
    const takenAt = getChosenDateTime(choice, readClock(clock));
    await save(saveExtraDose({ id, medicationId, takenAt, unit, amount: amount.data }), () => {
      sheet.close();
      if (dose) {
        showUndoToast(t('extra.updated'), saveExtraDose(dose));
      } else {
        const formattedAmount = formatter.formatAmount(amount.data, unit);
        showUndoToast(t('extra.logged', { name, amount: formattedAmount }), removeExtraDose(id));
      }
    });
  }

  function removeDose(removedDose: ExtraDose) {
    return save(removeExtraDose(id), () => {
      sheet.close();
      showUndoToast(t('extra.removed', { name }), saveExtraDose(removedDose));
    });
  }

  return (
    <>
      {!dose && <UnloggedDoseNotice medicationId={medicationId} sheet={sheet} />}
      {lastTakenAt !== undefined && <DoseFacts notes={notes} lastTakenAt={lastTakenAt} />}
      <AmountField
        label={t('extra.amount', { unit: formatter.formatUnit(unit, 0) })}
        value={amountText}
        onChangeText={setAmountText}
        error={isSubmitted ? amount.error?.issues[0]?.message : undefined}
      />
      <TakenTimeField value={choice} onChange={setChoice} recordedAt={dose?.takenAt} />
      <SplitRow weights={[2, 3]}>
        {dose && (
          <Button variant="secondary" label={t('extra.remove')} onPress={() => removeDose(dose)} />
        )}
        <Button
          icon={Check}
          label={dose ? t('common:save') : t('extra.submit')}
          isDisabled={isChoiceInFuture(choice, now, dose?.takenAt)}
          onPress={submitDose}
        />
      </SplitRow>
      {hasFailed && <Banner tone="error" message={t('common:saveFailed')} />}
    </>
  );
}

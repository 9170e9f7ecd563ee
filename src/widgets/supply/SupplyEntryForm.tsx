import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useFormatter } from '../../features/localization/useFormatter';
import { createAmountTextSchema } from '../../features/medications/textSchemas';
import type { KnownSupply } from '../../features/supply/readSupplyStatus';
import type { SupplyCount } from '../../features/supply/supplyCountRepository';
import { createCountTextSchema } from '../../features/supply/supplyForm';
import { saveSupplyEntry } from '../../features/supply/supplyThunks';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import type { SheetController } from '../../shared/ui/sheet/useSheet';
import { SplitRow } from '../../shared/ui/SplitRow';
import { useToast } from '../../shared/ui/toast/useToast';
import { useSheetSave } from '../doses/useSheetSave';
import { AmountField } from '../inputs/AmountField';
import { useDoseFeedback } from '../doses/useDoseFeedback';

type SupplyEntryFormProps = {
  supply: KnownSupply;
  kind: SupplyCount['kind'];
  /** The refill to correct. Without it the form records a new entry. */
  refill?: SupplyCount;
  sheet: SheetController;
};

export function SupplyEntryForm({ supply, kind, refill, sheet }: SupplyEntryFormProps) {
  const { t } = useTranslation(['supply', 'common']);
  const formatter = useFormatter();
  const { showToast } = useToast();
  const { save, hasFailed } = useSheetSave();
  const { saveChange } = useDoseFeedback();
  const { medicationId, unit } = supply.count;
  const isCount = kind === 'count';
  const [id] = useState(() => refill?.id ?? createUuid());
  const suggestion = isCount ? undefined : refill ?? supply.refills[supply.refills.length - 1];
  const [text, setText] = useState(suggestion ? formatter.formatDecimal(suggestion.quantity) : '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const schema = isCount ? createCountTextSchema(formatter) : createAmountTextSchema(formatter);
  const parsed = schema.safeParse(text);

  const createChange = (quantity: number) =>
    saveSupplyEntry({ id, medicationId, kind, unit, quantity });

  function saveQuantity(quantity: number, message: string) {
    return save(createChange(quantity), () => {
      sheet.close();
      const onAction = () => saveChange(createChange(refill?.quantity ?? 0));
      showToast({ message, ...(!isCount && { actionLabel: t('common:undo'), onAction }) });
    });
  }

  async function submitEntry() {
    setIsSubmitted(true);
    if (parsed.success) {
      const quantity = formatter.formatAmount(parsed.data, unit);
      const messageKey = isCount ? 'entry.countSaved' : 'entry.refillSaved';
      await saveQuantity(
        parsed.data,
        refill ? t('entry.refillCorrected') : t(messageKey, { quantity }),
      );
    }
  }

  function getHint() {
    if (isCount) {
      return t('entry.countHint');
    }
    const total = Math.max(0, supply.balance - (refill?.quantity ?? 0) + (parsed.data ?? 0));
    return parsed.success
      ? t('entry.newTotal', { quantity: formatter.formatAmount(total, unit) })
      : undefined;
  }

  return (
    <>
      <AmountField
        label={t(isCount ? 'form.quantity' : 'entry.refillQuantity')}
        unit={unit}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitEntry}
        selectTextOnFocus
        hint={getHint()}
        error={isSubmitted ? parsed.error?.issues[0]?.message : undefined}
      />
      {hasFailed && <Banner tone="error" message={t('common:saveFailed')} />}
      <SplitRow weights={[2, 3]}>
        {refill && (
          <Button
            variant="secondary"
            label={t('entry.removeRefill')}
            onPress={() => saveQuantity(0, t('entry.refillRemoved'))}
          />
        )}
        <Button
          label={t(isCount || refill ? 'common:save' : 'entry.addRefill')}
          onPress={submitEntry}
        />
      </SplitRow>
    </>
  );
}

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { readAmountText } from '../../features/editor/draftSchema';
import { usesTimeAmounts } from '../../features/editor/medicationDraft';
import { useFormatter } from '../../features/localization/useFormatter';
import { Card } from '../../shared/ui/Card';
import { SplitRow } from '../../shared/ui/SplitRow';
import { AmountField } from '../inputs/AmountField';
import { UnitField } from '../inputs/UnitField';
import { useEditor } from './EditorContext';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { NameField } from './NameField';

export function DetailsCard({ isPlanReadOnly }: { isPlanReadOnly: boolean }) {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const { draft, errors, updateDraft, validateFields } = useEditor();
  const amountRef = useRef<TextInput>(null);
  const [hasSuggestions, setHasSuggestions] = useState(false);
  const hasSingleAmount = draft.type !== 'phased' && !usesTimeAmounts(draft);

  function completeName() {
    setHasSuggestions(false);
    if (amountRef.current) {
      amountRef.current.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  return (
    <Card variant="form">
      <ErrorAnchor isInvalid={Boolean(errors.name)}>
        <NameField
          hasSuggestions={hasSuggestions}
          onType={() => setHasSuggestions(true)}
          onComplete={completeName}
        />
      </ErrorAnchor>
      {!isPlanReadOnly && (
        <ErrorAnchor isInvalid={Boolean(errors.amount)}>
          <SplitRow>
            {hasSingleAmount && (
              <AmountField
                ref={amountRef}
                label={t('amount.label')}
                value={draft.amount}
                error={errors.amount?.message}
                onChangeText={amount => updateDraft({ amount })}
                onFocus={() => setHasSuggestions(false)}
                onSubmitEditing={() => validateFields(['amount'])}
              />
            )}
            <UnitField
              value={draft.unit}
              amount={hasSingleAmount ? readAmountText(draft.amount, formatter) ?? 1 : 1}
              onChange={unit => updateDraft({ unit })}
            />
          </SplitRow>
        </ErrorAnchor>
      )}
    </Card>
  );
}

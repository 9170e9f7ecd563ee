import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { spacing } from '../../shared/theme/metrics';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { AmountField } from '../inputs/AmountField';
import { useEditor } from './EditorContext';
import { ErrorAnchor } from '../inputs/ErrorAnchor';

export function TimeAmountsRow() {
  const { t } = useTranslation('editor');
  const { formatTime } = useFormatter();
  const { draft, errors, updateDraft } = useEditor();

  function toggleTimeAmounts(hasTimeAmounts: boolean) {
    const times = draft.times.map(entry => ({ ...entry, amount: entry.amount || draft.amount }));
    updateDraft({ hasTimeAmounts, ...(hasTimeAmounts && { times }) });
  }

  function changeAmount(time: string, amount: string) {
    updateDraft({
      times: draft.times.map(entry => (entry.time === time ? { time, amount } : entry)),
    });
  }

  return (
    <View>
      <SwitchRow
        title={t('amount.perTime')}
        value={draft.hasTimeAmounts}
        onValueChange={toggleTimeAmounts}
      />
      {draft.hasTimeAmounts && (
        <View style={styles.fields}>
          {draft.times.map(({ time, amount }, index) => {
            const error = errors.times?.[index]?.amount?.message;
            return (
              <ErrorAnchor key={time} isInvalid={Boolean(error)}>
                <AmountField
                  label={t('amount.atTime', { time: formatTime(time) })}
                  value={amount}
                  unit={draft.unit}
                  error={error}
                  onChangeText={text => changeAmount(time, text)}
                />
              </ErrorAnchor>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});

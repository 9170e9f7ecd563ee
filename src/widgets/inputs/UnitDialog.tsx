import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { createUnitTextSchema } from '../../features/medications/textSchemas';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { Dialog } from '../../shared/ui/Dialog';
import { TextField } from '../../shared/ui/TextField';
import { isStandardUnit, STANDARD_UNITS } from '../../shared/units';

type UnitDialogProps = { value: string; onSelect(unit: string): void; onDismiss(): void };

export function UnitDialog({ value, onSelect, onDismiss }: UnitDialogProps) {
  const { t } = useTranslation(['editor', 'common']);
  const formatter = useFormatter();
  const [customText, setCustomText] = useState(isStandardUnit(value) ? '' : value);
  const result = customText.trim() ? createUnitTextSchema(formatter).safeParse(customText) : null;

  // Closing by any route keeps typed text.
  function closeDialog() {
    if (!result) {
      onDismiss();
    } else if (result.success) {
      onSelect(result.data);
    }
  }

  return (
    <Dialog isVisible title={t('unit.title')} onDismiss={closeDialog}>
      <ChipGroup role="radiogroup" aria-label={t('unit.title')}>
        {STANDARD_UNITS.map(unit => (
          <Chip
            key={unit}
            label={formatter.formatUnit(unit)}
            isSelected={unit === (result ? result.data : value)}
            onPress={() => onSelect(unit)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('unit.custom')}
        placeholder={t('unit.customPlaceholder')}
        value={customText}
        error={result?.error?.issues[0]?.message}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={setCustomText}
        onSubmitEditing={closeDialog}
        style={styles.customField}
      />
      <Button label={t('common:done')} variant="tinted" onPress={closeDialog} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: '31%', flexGrow: 1, paddingHorizontal: spacing.md },
  customField: { marginVertical: spacing.sm },
});

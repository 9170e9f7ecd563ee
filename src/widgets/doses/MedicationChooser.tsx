import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDefaultAmount } from '../../features/doses/extraDoseDefaults';
import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication } from '../../features/medications/medicationSchema';
import { useNow } from '../../shared/store/clockSlice';
import { waitForDoubleTapTimeout } from '../../shared/ui/doubleTap';
import { OptionRow } from '../../shared/ui/OptionRow';

type MedicationChooserProps = { medications: readonly Medication[]; onChoose(id: string): void };

export function MedicationChooser({ medications, onChoose }: MedicationChooserProps) {
  const { t } = useTranslation('doses');
  const formatter = useFormatter();
  const now = useNow();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  async function chooseMedication(id: string) {
    setSelectedId(id);
    // The form that replaces this list has its submit button where the last row is.
    await waitForDoubleTapTimeout();
    onChoose(id);
  }

  return (
    <View role="radiogroup" aria-label={t('extra.chooseMedication')}>
      {medications.map(medication => {
        const { amount, unit } = getDefaultAmount(medication, now);
        return (
          <OptionRow
            key={medication.id}
            title={medication.name}
            value={formatter.formatAmount(amount, unit)}
            isSelected={medication.id === selectedId}
            onPress={() => selectedId === null && chooseMedication(medication.id)}
          />
        );
      })}
    </View>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { SelectField } from '../../shared/ui/SelectField';
import { UnitDialog } from './UnitDialog';

type UnitFieldProps = {
  value: string;
  /** Receives a valid unit, standard or custom. */
  onChange(unit: string): void;
  label?: string;
  /** Decides between the singular and the plural. */
  amount?: number;
  error?: string;
};

export function UnitField({ value, onChange, label, amount, error }: UnitFieldProps) {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectUnit(unit: string) {
    setIsOpen(false);
    onChange(unit);
  }

  return (
    <>
      <SelectField
        label={label ?? t('unit.label')}
        value={formatter.formatUnit(value, amount)}
        error={error}
        onPress={openDialog}
      />
      {isOpen && (
        <UnitDialog value={value} onSelect={selectUnit} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

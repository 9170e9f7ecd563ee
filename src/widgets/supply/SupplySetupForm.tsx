import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { getDefaultAmount } from '../../features/doses/extraDoseDefaults';
import { useFormatter } from '../../features/localization/useFormatter';
import { type Medication, MEDICATION_LIMITS } from '../../features/medications/medicationSchema';
import type { SupplyStatus } from '../../features/supply/readSupplyStatus';
import {
  getInitialFormValues,
  parseSupplyForm,
  type SupplyFormValues,
} from '../../features/supply/supplyForm';
import { saveSupplySettings } from '../../features/supply/supplyThunks';
import { useNow } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Gutter } from '../../shared/ui/Gutter';
import { Section } from '../../shared/ui/Section';
import { SplitRow } from '../../shared/ui/SplitRow';
import { Stepper } from '../../shared/ui/Stepper';
import { Text } from '../../shared/ui/Text';
import { SheetMedicationHeader } from '../doses/SheetMedicationHeader';
import { AmountField } from '../inputs/AmountField';
import { DiscardGuard } from '../inputs/DiscardGuard';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { FormScreen } from '../inputs/FormScreen';
import { UnitField } from '../inputs/UnitField';
import { StopTrackingButton } from './StopTrackingButton';
import { useDoseFeedback } from '../doses/useDoseFeedback';

type SupplySetupFormProps = {
  medication: Medication;
  status: SupplyStatus | null;
  onSaved?(): void;
};

export function SupplySetupForm({ medication, status, onSaved }: SupplySetupFormProps) {
  const { t } = useTranslation(['supply', 'common']);
  const formatter = useFormatter();
  const now = useNow();
  const { saveChange } = useDoseFeedback();
  const [dose] = useState(() => getDefaultAmount(medication, now));
  const [countId] = useState(() => createUuid());
  const [initialValues] = useState(() => getInitialFormValues(dose, status, formatter));
  const [values, setValues] = useState(initialValues);
  const [submitCount, setSubmitCount] = useState(0);
  const [isSaved, setIsSaved] = useState(false);
  const { errors, result } = parseSupplyForm(values, initialValues, dose, status, formatter);
  const { rule } = medication.schedule;
  const hasPlacebo = rule.type === 'cycle' && rule.cycle.pauseKind === 'placebo';

  // `DiscardGuard` has to be disabled before `onSaved` navigates.
  useEffect(() => {
    if (isSaved) {
      onSaved?.();
    }
  }, [isSaved, onSaved]);

  const changeValues = (changes: Partial<SupplyFormValues>) =>
    setValues(current => ({ ...current, ...changes }));

  async function submitForm() {
    Keyboard.dismiss();
    setSubmitCount(count => count + 1);
    if (result) {
      const count = result.quantity === null ? null : { id: countId, quantity: result.quantity };
      const change = saveSupplySettings(medication.id, result.settings, count);
      setIsSaved((await saveChange(change)) !== null);
    }
  }

  return (
    <FormScreen
      submitCount={submitCount}
      title={t(status?.kind === 'known' ? 'settings.title' : 'title')}
      footer={<Button label={t(status ? 'common:save' : 'form.start')} onPress={submitForm} />}
    >
      {status?.kind === 'unitChanged' && (
        <Gutter>
          <Banner tone="warning" title={t('countAgain')} message={t('unitChanged')} />
        </Gutter>
      )}
      <Card variant="form">
        <SheetMedicationHeader medication={medication}>
          {!status && (
            <Text variant="label" tone="secondary">
              {t('form.intro')}
            </Text>
          )}
        </SheetMedicationHeader>
        <ErrorAnchor isInvalid={Boolean(errors.quantity)}>
          <SplitRow>
            <AmountField
              label={t('form.quantity')}
              value={values.quantityText}
              onChangeText={quantityText => changeValues({ quantityText })}
              error={submitCount > 0 ? errors.quantity : undefined}
            />
            <UnitField value={values.unit} amount={0} onChange={unit => changeValues({ unit })} />
          </SplitRow>
        </ErrorAnchor>
        {hasPlacebo && <Banner message={t('form.placeboHint')} />}
        {values.unit !== dose.unit && (
          <ErrorAnchor isInvalid={Boolean(errors.perDose)}>
            <AmountField
              label={t('form.perDose', { dose: formatter.formatAmount(dose.amount, dose.unit) })}
              unit={values.unit}
              value={values.perDoseText}
              onChangeText={perDoseText => changeValues({ perDoseText })}
              hint={t('form.perDoseHint')}
              error={submitCount > 0 ? errors.perDose : undefined}
            />
          </ErrorAnchor>
        )}
      </Card>
      {rule.type !== 'asNeeded' && (
        <Section title={t('settings.reminder')}>
          <Card variant="form">
            <ErrorAnchor isInvalid={values.warningDays === null}>
              <Stepper
                label={t('form.warningDays')}
                hint={t('form.warningHint')}
                min={1}
                max={MEDICATION_LIMITS.maxSupplyWarningDays}
                value={values.warningDays}
                onChange={warningDays => changeValues({ warningDays })}
              />
            </ErrorAnchor>
          </Card>
        </Section>
      )}
      {status?.kind === 'unitChanged' && <StopTrackingButton medicationId={medication.id} />}
      <DiscardGuard isEnabled={values !== initialValues && !isSaved} />
    </FormScreen>
  );
}

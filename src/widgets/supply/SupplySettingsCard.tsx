import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDefaultAmount } from '../../features/doses/extraDoseDefaults';
import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication, SupplySettings } from '../../features/medications/medicationSchema';
import { getSupplyUse } from '../../features/supply/supplyUse';
import { useNow } from '../../shared/store/clockSlice';
import { Card } from '../../shared/ui/Card';
import { LabelValueRow } from '../../shared/ui/LabelValueRow';
import { Section } from '../../shared/ui/Section';

type SupplySettingsCardProps = { medication: Medication; settings: SupplySettings };

export function SupplySettingsCard({ medication, settings }: SupplySettingsCardProps) {
  const { t } = useTranslation('supply');
  const navigation = useNavigation();
  const { formatAmount, formatUnit } = useFormatter();
  const dose = getDefaultAmount(medication, useNow());
  const use = dose.unit === settings.unit ? null : getSupplyUse(dose, settings);
  const openSettings = () => navigation.navigate('SupplySettings', { medicationId: medication.id });

  return (
    <Section title={t('settings.section')}>
      <Card>
        <LabelValueRow
          label={
            use === null
              ? t('settings.unit')
              : t('form.perDose', { dose: formatAmount(dose.amount, dose.unit) })
          }
          value={use === null ? formatUnit(settings.unit, 0) : formatAmount(use, settings.unit)}
          onPress={openSettings}
        />
        {medication.schedule.rule.type !== 'asNeeded' && (
          <LabelValueRow
            label={t('settings.reminder')}
            value={t('settings.reminderValue', { count: settings.warningDays })}
            onPress={openSettings}
          />
        )}
      </Card>
    </Section>
  );
}

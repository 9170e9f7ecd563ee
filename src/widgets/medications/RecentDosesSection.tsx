import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeDoseStatus, getDisplayStatus } from '../../features/doses/describeDoseStatus';
import type { DoseEvent } from '../../features/doses/doseEvent';
import type { ExtraDose } from '../../features/doses/extraDoseRepository';
import { getEntryTime, isExtraDose } from '../../features/history/logEntry';
import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication } from '../../features/medications/medicationSchema';
import { getRuleAt } from '../../features/schedules/getRuleAt';
import { useNow } from '../../shared/store/clockSlice';
import { Card } from '../../shared/ui/Card';
import { joinLabels } from '../../shared/ui/joinLabels';
import { ListRow, type ListRowProps } from '../../shared/ui/ListRow';
import { Section } from '../../shared/ui/Section';
import { STATUS_TONES } from '../doses/statusTones';

type RecentDosesSectionProps = {
  medication: Medication;
  entries: readonly (DoseEvent | ExtraDose)[];
};

export function RecentDosesSection({ medication, entries }: RecentDosesSectionProps) {
  const { t } = useTranslation(['medications', 'doses']);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();

  function getRowProps(entry: DoseEvent | ExtraDose): Partial<ListRowProps> {
    const amount = formatter.formatAmount(entry.amount, entry.unit);
    if (isExtraDose(entry)) {
      const isAsNeeded = getRuleAt(medication, entry.takenAt).type === 'asNeeded';
      return {
        description: amount,
        value: t(isAsNeeded ? 'doses:status.taken' : 'doses:extra.additional'),
        valueTone: STATUS_TONES.taken,
        onPress: () => navigation.navigate('ExtraDoseSheet', { extraDoseId: entry.id }),
      };
    }
    return {
      description: joinLabels(amount, entry.placebo && t('doses:tags.placebo')),
      value: describeDoseStatus(entry, now, formatter),
      valueTone: STATUS_TONES[getDisplayStatus(entry, now)],
      onPress: () => navigation.navigate('DoseSheet', { eventId: entry.id }),
    };
  }

  return (
    <Section title={t('detail.recent')}>
      <Card>
        {entries.length === 0 && <ListRow title={t('detail.noRecent')} tone="secondary" />}
        {entries.map(entry => (
          <ListRow
            key={entry.id}
            title={formatter.formatRelativeDateTime(getEntryTime(entry), now.date)}
            {...getRowProps(entry)}
          />
        ))}
      </Card>
    </Section>
  );
}

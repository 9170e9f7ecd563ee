import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { groupDosesByTime } from '../../features/doses/doseGroups';
import { useNow } from '../../shared/store/clockSlice';
import { Card } from '../../shared/ui/Card';
import { Section } from '../../shared/ui/Section';
import { DoseRow } from '../doses/DoseRow';
import { DoseGroupRow } from './DoseGroupRow';

/** Logged doses keep their position. Dividers separate times, not the doses of one time. */
export function ScheduleSection({ doses }: { doses: readonly DoseEvent[] }) {
  const { t } = useTranslation('today');
  const groups = groupDosesByTime(doses, useNow());
  return (
    <Section title={t('sections.schedule')}>
      <Card>
        {groups.map(group => (
          <View key={group.scheduledAt}>
            {group.doses.map(dose => (
              <DoseRow key={dose.id} dose={dose} />
            ))}
            {group.hasGroupAction && <DoseGroupRow group={group} />}
          </View>
        ))}
      </Card>
    </Section>
  );
}

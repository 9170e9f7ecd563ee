import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { groupDosesByTime } from '../../features/doses/doseGroups';
import { useNow } from '../../shared/store/clockSlice';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Card } from '../../shared/ui/Card';
import { Divider } from '../../shared/ui/Divider';
import { Section } from '../../shared/ui/Section';
import { useAddMedication } from '../billing/useAddMedication';
import { DoseRow } from '../doses/DoseRow';
import { DoseGroupRow } from './DoseGroupRow';

/** Logged doses keep their position. The doses of one time are divided only at large text. */
export function ScheduleSection({ doses }: { doses: readonly DoseEvent[] }) {
  const { t } = useTranslation(['today', 'common']);
  const isLargeText = useIsLargeText();
  const addMedication = useAddMedication();
  const groups = groupDosesByTime(doses, useNow());
  return (
    <Section
      title={t('sections.schedule')}
      action={{
        label: t(isLargeText ? 'common:add' : 'addMedication'),
        accessibilityLabel: t('addMedication'),
        onPress: addMedication,
      }}
    >
      <Card>
        {groups.map(group => (
          <View key={group.scheduledAt}>
            {group.doses.map((dose, index) => (
              <Fragment key={dose.id}>
                {isLargeText && index > 0 && <Divider />}
                <DoseRow dose={dose} />
              </Fragment>
            ))}
            {group.hasGroupAction && <DoseGroupRow group={group} />}
          </View>
        ))}
      </Card>
    </Section>
  );
}

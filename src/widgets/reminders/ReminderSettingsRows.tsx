import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Music from 'lucide-react-native/icons/music';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { describeSound } from '../../features/reminders/describeSound';
import { selectDeliveryAccess } from '../../features/reminders/remindersSlice';
import { useSetting } from '../../features/settings/settingsSlice';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { useReminderProblemCount } from './useReminderProblemCount';

/** `children` are further rows of the same card. */
export function ReminderSettingsRows({ children }: PropsWithChildren) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const hasProblems = useReminderProblemCount() > 0;
  const isChecked = useSelector(selectDeliveryAccess) !== null || hasProblems;
  const defaultSound = useSetting('defaultSound');

  return (
    <Card>
      <ListRow
        icon={BellRing}
        title={t('check.title')}
        value={isChecked ? t(hasProblems ? 'check.needsAttention' : 'check.allSet') : undefined}
        valueTone={hasProblems ? 'warning' : 'success'}
        onPress={() => navigation.navigate('ReminderCheck')}
      />
      <ListRow
        icon={Music}
        title={t('sound.defaultTitle')}
        value={describeSound(defaultSound)}
        onPress={() => navigation.navigate('DefaultSound')}
      />
      {children}
    </Card>
  );
}

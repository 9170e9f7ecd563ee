import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useSetting } from '../../features/settings/settingsSlice';
import { useServices } from '../../shared/services/ServicesContext';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { PlusBadge } from '../../shared/ui/PlusBadge';
import { TabScreen } from '../../shared/ui/screen/TabScreen';
import { Section } from '../../shared/ui/Section';
import { Text } from '../../shared/ui/Text';
import { AppLockRow } from '../../widgets/appLock/AppLockRow';
import { BackupSettingsRow } from '../../widgets/backup/BackupSettingsRow';
import { PAID_FEATURE_ICONS } from '../../widgets/billing/paidFeatureIcons';
import { PlusCard } from '../../widgets/billing/PlusCard';
import { RestorePurchaseRow } from '../../widgets/billing/RestorePurchaseRow';
import { useRequirePlus } from '../../widgets/billing/useRequirePlus';
import { ReminderSettingsRows } from '../../widgets/reminders/ReminderSettingsRows';
import { SyncSettingsRow } from '../../widgets/sync/SyncSettingsRow';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'csvExport']);
  const navigation = useNavigation();
  const { appInfo } = useServices();
  const requirePlus = useRequirePlus();
  const hasPlus = useSetting('plus');

  return (
    <TabScreen title={t('title')}>
      <PlusCard />
      <Section title={t('sections.reminders')}>
        <ReminderSettingsRows>
          <ListRow
            icon={PAID_FEATURE_ICONS.homeWidget}
            title={t('homeWidget')}
            trailing={!hasPlus && <PlusBadge />}
            onPress={() => navigation.navigate('HomeWidget')}
          />
        </ReminderSettingsRows>
      </Section>
      <Section title={t('sections.data')} footnote={t('cloudBackupNote')}>
        <Card>
          <AppLockRow />
          <SyncSettingsRow />
          <BackupSettingsRow />
          <ListRow
            icon={Share}
            title={t('csvExport:title')}
            trailing={!hasPlus && <PlusBadge />}
            onPress={() => requirePlus('csvExport', () => navigation.navigate('CsvExport'))}
          />
        </Card>
      </Section>
      <Section title={t('sections.about')}>
        <Card>
          <ListRow
            icon={Info}
            title={t('disclaimer.title')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListRow
            icon={ShieldCheck}
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          {!hasPlus && <RestorePurchaseRow />}
        </Card>
      </Section>
      <Text variant="caption" tone="secondary" isCentered>
        {t('version', { version: appInfo.version, buildNumber: appInfo.buildNumber })}
      </Text>
    </TabScreen>
  );
}

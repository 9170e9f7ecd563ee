import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { FeatureRow } from '../../shared/ui/FeatureRow';
import { HeroLayout } from '../../shared/ui/screen/HeroLayout';
import { Text } from '../../shared/ui/Text';

export function WelcomeStep({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation();
  const linkProps = { variant: 'text', isCompact: true, style: styles.link } as const;

  const footer = (
    <>
      <Button label={t('welcome.continue')} onPress={onContinue} />
      <View style={styles.links}>
        <Button
          {...linkProps}
          label={t('welcome.restoreBackup')}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <Button
          {...linkProps}
          label={t('welcome.joinSync')}
          onPress={() => navigation.navigate('JoinSync')}
        />
      </View>
    </>
  );
  return (
    <HeroLayout title={t('common:appName')} footer={footer}>
      <Text role="heading" variant="headline" isCentered>
        {t('welcome.title')}
      </Text>
      <FeatureRow
        icon={BellRing}
        title={t('welcome.remindersTitle')}
        description={t('welcome.remindersDescription')}
      />
      <FeatureRow
        icon={ShieldCheck}
        title={t('welcome.privacyTitle')}
        description={t('welcome.privacyDescription')}
      />
      <Banner message={t('disclaimer')} />
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  link: { maxWidth: '100%', paddingHorizontal: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSetting } from '../../features/settings/settingsSlice';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { FeatureRow } from '../../shared/ui/FeatureRow';
import { Gutter } from '../../shared/ui/Gutter';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { Section } from '../../shared/ui/Section';
import { HomeWidgetPreview } from '../../widgets/homeWidget/HomeWidgetPreview';
import { SetupGuide } from '../../widgets/homeWidget/SetupGuide';

const FACTS = [
  { name: 'check', icon: CircleCheck },
  { name: 'midnight', icon: Moon },
  { name: 'privacy', icon: EyeOff },
] as const;

export function HomeWidgetScreen() {
  const { t } = useTranslation('homeWidget');
  const navigation = useNavigation();
  const hasPlus = useSetting('plus');
  return (
    <StackScreen title={t('screen.title')}>
      <HomeWidgetPreview />
      {!hasPlus && (
        <Gutter>
          <Button
            label={t('screen.getPlus')}
            onPress={() => navigation.navigate('Paywall', { feature: 'homeWidget' })}
          />
        </Gutter>
      )}
      <SetupGuide />
      <Section title={t('screen.facts')}>
        <Card variant="content" style={styles.facts}>
          {FACTS.map(({ name, icon }) => (
            <FeatureRow
              key={name}
              icon={icon}
              title={t(`facts.${name}.title`)}
              description={t(`facts.${name}.description`)}
            />
          ))}
        </Card>
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ facts: { gap: spacing.lg } });

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../features/settings/settingsSlice';
import { radii, spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Icon } from '../../shared/ui/Icon';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Logo } from '../../shared/ui/Logo';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';

export function PlusCard() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const inactiveStatus = useSetting('lapsedAt') === null ? 'free' : 'lapsed';
  const status = t(`status.${useSetting('plus') ? 'active' : inactiveStatus}`);

  return (
    <Touchable
      aria-label={joinLabels(t('title'), status)}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.card}
    >
      <GradientFill name="header" />
      {!isLargeText && (
        <View>
          <Logo size={44} />
        </View>
      )}
      <View style={styles.body}>
        <Text variant="heading" tone="onGradient">
          {t('title')}
        </Text>
        <Text variant="label" tone="onGradient">
          {status}
        </Text>
      </View>
      <View>
        <Icon icon={ChevronRight} tone="onGradient" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  body: { flex: 1 },
});

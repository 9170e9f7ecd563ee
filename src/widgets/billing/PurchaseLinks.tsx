import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { useOpenUrl } from './useOpenUrl';
import type { PurchaseFlow } from './usePurchaseFlow';

const STANDARD_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

/** What the App Store requires beside an auto-renewable subscription. */
export function PurchaseLinks({ flow }: { flow: PurchaseFlow }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const linkProps = { variant: 'text', isCompact: true, style: styles.link } as const;

  return (
    <View style={styles.links}>
      <Button
        {...linkProps}
        label={t('restore')}
        isLoading={flow.activeRequest === 'restore'}
        isDisabled={flow.activeRequest === 'purchase'}
        onPress={flow.restore}
      />
      <Button {...linkProps} label={t('termsOfUse')} onPress={() => openUrl(STANDARD_EULA_URL)} />
      <Button {...linkProps} label={t('privacy')} onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -spacing.md,
  },
  link: { paddingHorizontal: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Text } from '../../shared/ui/Text';
import { useOpenUrl } from './useOpenUrl';

const STANDARD_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

/** What the App Store requires beside an auto-renewable subscription. */
export function PurchaseTerms() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const openUrl = useOpenUrl();

  return (
    <View style={styles.terms}>
      <Text variant="caption" tone="secondary" isCentered>
        {t('renewalTerms')}
      </Text>
      <View style={styles.links}>
        <Button
          variant="text"
          isCompact
          label={t('termsOfUse')}
          onPress={() => openUrl(STANDARD_EULA_URL)}
        />
        <Button
          variant="text"
          isCompact
          label={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { paddingTop: spacing.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

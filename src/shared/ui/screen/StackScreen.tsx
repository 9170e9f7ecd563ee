import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Screen, type ScreenProps } from './Screen';

type StackScreenProps = Omit<ScreenProps, 'header'> & {
  title: string;
  headerAction?: ReactNode;
  /** Replaces the default, which goes back one route. */
  onBack?: () => void;
};

/** A pushed screen, with a back button. */
export function StackScreen({ title, headerAction, onBack, ...props }: StackScreenProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();

  function goBack() {
    // A second press during the transition would otherwise pop the previous route too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const header = (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} accessibilityLabel={t('back')} onPress={onBack ?? goBack} />
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.4}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {headerAction}
    </View>
  );
  return <Screen {...props} header={header} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, paddingRight: spacing.sm },
});

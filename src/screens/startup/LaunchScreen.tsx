import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../shared/ui/GradientFill';
import { Logo } from '../../shared/ui/Logo';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen() {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      <GradientFill name="hero" />
      <View>
        <Logo size={120} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

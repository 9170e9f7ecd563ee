import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/metrics';
import { Text } from '../Text';
import { Screen, type ScreenProps } from './Screen';

type TabScreenProps = Omit<ScreenProps, 'header'> & { title: string; headerAction?: ReactNode };

/** The root screen of a tab, with a large title. */
export function TabScreen({ title, headerAction, ...props }: TabScreenProps) {
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {headerAction}
    </View>
  );
  return <Screen {...props} header={header} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.inset,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});

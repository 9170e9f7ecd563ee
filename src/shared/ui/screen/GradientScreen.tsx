import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { FLOATING_BUTTON_CLEARANCE } from '../FloatingAddButton';
import { GradientHeader } from './GradientHeader';
import { GradientScrollView } from './GradientScrollView';

type GradientScreenProps = PropsWithChildren<{ header: ReactNode; floatingAction?: ReactNode }>;

/** A tab screen whose gradient header scrolls with its content. */
export function GradientScreen({ header, floatingAction, children }: GradientScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <GradientScrollView
        contentContainerStyle={[styles.content, !!floatingAction && styles.clearance]}
      >
        <GradientHeader>{header}</GradientHeader>
        {children}
      </GradientScrollView>
      {floatingAction}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.lg },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
}));

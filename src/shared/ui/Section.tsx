import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { Text } from './Text';

type SectionProps = PropsWithChildren<Partial<SectionHeaderProps> & { footnote?: string }>;

/** Keeps a card together with the header above it and the note below it. */
export function Section({ title, footnote, children, ...headerProps }: SectionProps) {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} {...headerProps} />}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.inset, paddingTop: spacing.sm },
});

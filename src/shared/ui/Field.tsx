import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme/metrics';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

/** Puts a label above a control and its error or hint below. The control has its own accessibility label. */
export function Field({ label, error, hint, style, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" tone="secondary" style={styles.inset}>
        {label}
      </Text>
      {children}
      <ErrorText message={error} style={styles.inset} />
      {hint && !error ? (
        <Text variant="caption" tone="secondary" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  inset: { paddingHorizontal: spacing.lg },
});

import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/metrics';
import { Divider } from './Divider';

type CardProps = ViewProps & {
  /** `rows` divides its children, `form` spaces fields, and `content` insets text and charts. */
  variant?: 'rows' | 'form' | 'content';
};

export function Card({ variant = 'rows', children, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, variant !== 'rows' && styles[variant], style]}>
      {variant === 'rows'
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((child, index) => (
              <Fragment key={child.key}>
                {index > 0 && <Divider />}
                {child}
              </Fragment>
            ))
        : children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  form: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  content: { gap: spacing.md, padding: spacing.inset },
}));

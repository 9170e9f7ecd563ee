import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/useTheme';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { InvalidViewsContext } from './ErrorAnchor';

type FormScreenProps = PropsWithChildren<{
  title: string;
  footer: ReactNode;
  /** Each increment scrolls to the topmost invalid `ErrorAnchor`. */
  submitCount: number;
}>;

export function FormScreen({ submitCount, children, ...props }: FormScreenProps) {
  const { isReducedMotion } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidViews] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || !content) {
      return;
    }
    let minTop = Infinity;
    for (const view of invalidViews) {
      view.measureLayout(content, (_left, top) => {
        minTop = Math.min(minTop, top);
        const y = Math.max(0, minTop - spacing.lg);
        scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
      });
    }
  }, [invalidViews, isReducedMotion, submitCount]);

  return (
    <StackScreen {...props} scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <InvalidViewsContext value={invalidViews}>{children}</InvalidViewsContext>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });

import { useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { spacing } from '../../theme/metrics';
import { ScreenStatusBar } from './ScreenStatusBar';
import { StatusBarCover } from './StatusBarCover';

/** Scrolls content that begins with a gradient under the status bar. */
export function GradientScrollView(
  props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>,
) {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <ScreenStatusBar isOnDarkBackground />
      <ScrollView
        {...props}
        bounces={false}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.md)}
      />
      <StatusBarCover isVisible={isScrolled} />
    </>
  );
}

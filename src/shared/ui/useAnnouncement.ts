import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ContentVisibilityContext } from './ContentVisibilityContext';

/** Has the screen reader speak `message` when it appears or changes, unless the app is locked. */
export function useAnnouncement(message: string | undefined) {
  const isContentVisible = useContext(ContentVisibilityContext);
  useEffect(() => {
    if (message && isContentVisible) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isContentVisible, message]);
}

import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { DiscardGuard } from '../inputs/DiscardGuard';
import { useEditor } from './EditorContext';

/** Asks before unsaved changes are discarded, and closes the editor once they are saved. */
export function LeaveGuard() {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const { changedFields, saveStatus } = useEditor();
  const isSaved = saveStatus === 'saved';

  useEffect(() => {
    if (isSaved) {
      const target = navigation.getState()?.key;
      navigation.dispatch({ ...StackActions.pop(), source: routeKey, target });
    }
  }, [isSaved, navigation, routeKey]);

  return <DiscardGuard isEnabled={changedFields.length > 0 && !isSaved} />;
}

import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { useEditor } from './EditorContext';

/** Asks before unsaved changes are discarded, and closes the editor once they are saved. */
export function LeaveGuard() {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const { changedFields, saveStatus } = useEditor();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSaved = saveStatus === 'saved';

  usePreventRemove(changedFields.length > 0 && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (isSaved) {
      const target = navigation.getState()?.key;
      navigation.dispatch({ ...StackActions.pop(), source: routeKey, target });
    }
  }, [isSaved, navigation, routeKey]);

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftField } from '../../features/editor/medicationDraft';
import { Button } from '../../shared/ui/Button';
import { useEditor } from './EditorContext';
import { FormScreen } from '../inputs/FormScreen';
import { useEditorNavigation } from './useEditorNavigation';

type SubformScreenProps = PropsWithChildren<{
  title: string;
  fields: readonly DraftField[];
  /** True while an input that is not part of the draft is invalid. */
  hasLocalError?: boolean;
}>;

/** Edits part of the draft in place. Done validates `fields` and returns to the main form. */
export function SubformScreen({ fields, hasLocalError, ...props }: SubformScreenProps) {
  const { t } = useTranslation('common');
  const navigation = useEditorNavigation();
  const { validateFields } = useEditor();
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);

  async function submitFields() {
    if ((await validateFields(fields)) && !hasLocalError) {
      navigation.popTo('EditorForm');
    } else {
      setRejectedSubmitCount(count => count + 1);
    }
  }

  return (
    <FormScreen
      {...props}
      submitCount={rejectedSubmitCount}
      footer={<Button label={t('done')} variant="tinted" onPress={submitFields} />}
    />
  );
}

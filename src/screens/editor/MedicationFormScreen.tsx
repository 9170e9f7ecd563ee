import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isPlanReadOnly } from '../../features/editor/isPlanReadOnly';
import { useSetting } from '../../features/settings/settingsSlice';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Gutter } from '../../shared/ui/Gutter';
import { useKeyboardHeight } from '../../shared/ui/toast/useKeyboardHeight';
import { DetailsCard } from '../../widgets/editor/DetailsCard';
import { useEditor } from '../../widgets/editor/EditorContext';
import { EditorNotices } from '../../widgets/editor/EditorNotices';
import { FormScreen } from '../../widgets/inputs/FormScreen';
import { OptionsCard } from '../../widgets/editor/OptionsCard';
import { ReadOnlyPlan } from '../../widgets/editor/ReadOnlyPlan';
import { ScheduleCard } from '../../widgets/editor/ScheduleCard';
import { ScheduleSummary, ScheduleWarning } from '../../widgets/editor/ScheduleSummary';
import { useEditorNavigation } from '../../widgets/editor/useEditorNavigation';

export function MedicationFormScreen() {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useEditorNavigation();
  const plus = useSetting('plus');
  const isLargeText = useIsLargeText();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const { changedFields, isDeleted, medication, saveDraft, saveStatus, submitCount } = useEditor();
  const isReadOnly = medication !== undefined && isPlanReadOnly(medication, changedFields, plus);
  // Pinned, the summary would leave too little room for the fields.
  const isSummaryPinned = !isLargeText && !isKeyboardOpen;
  const pinnedSummary = isSummaryPinned ? <ScheduleSummary /> : <ScheduleWarning />;

  function submitForm() {
    Keyboard.dismiss();
    return saveDraft({
      onStartChoiceRequired: () => navigation.navigate('EditorStartChoice'),
    });
  }

  return (
    <FormScreen
      title={t(medication || isDeleted ? 'editTitle' : 'newTitle')}
      submitCount={submitCount}
      footer={
        <>
          {saveStatus === 'failed' ? (
            <Banner tone="error" message={t('common:saveFailed')} />
          ) : (
            pinnedSummary
          )}
          <Button
            label={t('common:save')}
            isLoading={saveStatus === 'saving'}
            onPress={submitForm}
          />
        </>
      }
    >
      <EditorNotices />
      <DetailsCard isPlanReadOnly={isReadOnly} />
      {isReadOnly ? <ReadOnlyPlan schedule={medication.schedule} /> : <ScheduleCard />}
      <OptionsCard isPlanReadOnly={isReadOnly} />
      {!isSummaryPinned && (
        <Gutter>
          <ScheduleSummary />
        </Gutter>
      )}
    </FormScreen>
  );
}

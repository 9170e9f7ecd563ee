import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecentDoseEvents } from '../../features/editor/recentDoseEvents';
import { useNow } from '../../shared/store/clockSlice';
import { skipToken } from '../../shared/store/defineQuery';
import { ErrorState } from '../../shared/ui/ErrorState';
import { Sheet } from '../../shared/ui/sheet/Sheet';
import { useSheet } from '../../shared/ui/sheet/useSheet';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { useEditor } from '../../widgets/editor/EditorContext';
import { StartChoiceForm } from '../../widgets/editor/StartChoiceForm';

export function StartChoiceSheet() {
  const { t } = useTranslation('editor');
  const sheet = useSheet();
  const now = useNow().dateTime;
  const { medication, rule, saveDraft } = useEditor();
  const { data: events, isError, retry } = useRecentDoseEvents(medication?.id ?? skipToken);
  const isObsolete = !medication || !rule;
  const { close } = sheet;

  useEffect(() => {
    if (isObsolete) {
      close();
    }
  }, [close, isObsolete]);

  return (
    <Sheet controller={sheet} title={t('start.title')} subtitle={t('start.subtitle')}>
      {medication && rule && events && (
        <StartChoiceForm
          change={{ medication, events, rule, now }}
          onConfirm={startsOn => sheet.closeThen(() => saveDraft({ startsOn }))}
        />
      )}
      {!events && (isError ? <ErrorState isCompact onRetry={retry} /> : <SkeletonList />)}
    </Sheet>
  );
}

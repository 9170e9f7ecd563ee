import { usePreventRemove } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { useToast } from '../../shared/ui/toast/useToast';
import { RestoreStepContent } from '../../widgets/backup/RestoreStepContent';
import { TaskProgress } from '../../widgets/backup/TaskProgress';
import { useRestoreFlow } from '../../widgets/backup/useRestoreFlow';

export function RestoreBackupScreen({ navigation }: ScreenProps<'RestoreBackup'>) {
  const { t } = useTranslation(['backup', 'common']);
  const { showToast } = useToast();
  const { step, progress, chooseFile, confirmRestore, cancelTask } = useRestoreFlow();
  const isRestoring = step.name === 'review' && progress !== null;

  // Leaving would roll the restore back without a word.
  usePreventRemove(isRestoring, () => showToast({ message: t('restore.stayOpen') }));

  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderFooter() {
    if (progress !== null) {
      const label = t(isRestoring ? 'restore.restoring' : 'restore.reading');
      return <TaskProgress label={label} progress={progress} onCancel={cancelTask} />;
    }
    if (step.name === 'done') {
      return <Button label={t('common:done')} onPress={closeScreen} />;
    }
    if (step.name === 'review') {
      return (
        <>
          {step.hasFailed && <Banner tone="error" message={t('restore.failed')} />}
          <Button label={t('restore.action')} onPress={confirmRestore} />
        </>
      );
    }
    const label = t(step.name === 'choose' ? 'restore.choose' : 'restore.chooseAnother');
    return <Button icon={FolderOpen} label={label} onPress={chooseFile} />;
  }

  return (
    <StackScreen title={t('restore.title')} footer={renderFooter()}>
      {isRestoring ? (
        <EmptyState
          illustration="archive"
          title={t('restore.keepOpenTitle')}
          message={t('restore.keepOpen')}
        />
      ) : (
        <RestoreStepContent step={step} />
      )}
      {step.name === 'review' && !isRestoring && (
        <Button variant="text" label={t('restore.chooseAnother')} onPress={chooseFile} />
      )}
    </StackScreen>
  );
}

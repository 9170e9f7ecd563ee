import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { TaskProgress } from '../backup/TaskProgress';
import type { useFileExport } from '../fileExport/useFileExport';

type ExportActionsProps = {
  fileExport: ReturnType<typeof useFileExport>;
  isDisabled: boolean;
  onExport(): void;
};

export function ExportActions({ fileExport, isDisabled, onExport }: ExportActionsProps) {
  const { t } = useTranslation('csvExport');
  const { status, progress, cancelExport } = fileExport;

  if (progress !== null) {
    return <TaskProgress label={t('progress')} progress={progress} onCancel={cancelExport} />;
  }
  return (
    <>
      {status === 'failed' && <Banner tone="error" message={t('failed')} />}
      <Button
        icon={Share}
        label={t('export')}
        isDisabled={isDisabled}
        isLoading={status === 'written' || status === 'sharing'}
        onPress={onExport}
      />
    </>
  );
}

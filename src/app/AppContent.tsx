import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppLockGate } from '../screens/appLock/AppLockGate';
import { FatalErrorScreen } from '../screens/startup/FatalErrorScreen';
import { LaunchScreen } from '../screens/startup/LaunchScreen';
import { ToastProvider } from '../shared/ui/toast/ToastProvider';
import { NotificationActionToast } from '../widgets/reminders/NotificationActionToast';
import { AppNavigation } from './navigation/AppNavigation';
import { selectStartupStatus } from './startupSlice';

export function AppContent({ onRetry }: { onRetry(): Promise<void> }) {
  const { t } = useTranslation('app');
  const status = useSelector(selectStartupStatus);

  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status !== 'ready') {
    return (
      <FatalErrorScreen
        title={t(`startup.${status}.title`)}
        message={t(`startup.${status}.message`)}
        onRetry={status === 'failed' ? onRetry : undefined}
      />
    );
  }
  return (
    <AppLockGate>
      <ToastProvider>
        <AppNavigation />
        <NotificationActionToast />
      </ToastProvider>
    </AppLockGate>
  );
}

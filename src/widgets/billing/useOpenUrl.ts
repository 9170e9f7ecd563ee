import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '../../shared/services/ServicesContext';
import { useToast } from '../../shared/ui/toast/useToast';

export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation('billing');
  const { logger } = useServices();
  const { showToast } = useToast();

  return url =>
    Linking.openURL(url).catch(error => {
      logger.logError('open URL', error);
      showToast({ message: t('linkFailed'), tone: 'error' });
    });
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { requestNotificationPermission } from '../../features/reminders/reminderThunks';
import { completeOnboarding } from '../../features/settings/onboardingSlice';
import { useAppDispatch } from '../../shared/store/thunk';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { FeatureRow } from '../../shared/ui/FeatureRow';
import { HeroLayout } from '../../shared/ui/screen/HeroLayout';
import { Text } from '../../shared/ui/Text';
import { NotificationArtwork } from './NotificationArtwork';

/** After a restore, which skips the welcome step's button, it repeats the disclaimer. */
export function PermissionStep({ restoredCount }: { restoredCount: number }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useAppDispatch();

  async function requestPermission() {
    await dispatch(requestNotificationPermission());
    await dispatch(completeOnboarding());
  }

  const footer = (
    <>
      <Button label={t('permission.allow')} onPress={requestPermission} />
      <Button
        variant="text"
        isCompact
        label={t('permission.later')}
        onPress={() => dispatch(completeOnboarding())}
      />
    </>
  );
  return (
    <HeroLayout title={t('permission.title')} artwork={<NotificationArtwork />} footer={footer}>
      <Text>{t('permission.reason')}</Text>
      {restoredCount > 0 ? (
        <>
          <Banner tone="success" message={t('permission.restored', { count: restoredCount })} />
          <Banner message={t('disclaimer')} />
        </>
      ) : (
        <>
          <FeatureRow
            icon={CircleCheck}
            title={t('permission.actionsTitle')}
            description={t('permission.actionsDescription')}
          />
          <FeatureRow
            icon={Pill}
            title={t('permission.scopeTitle')}
            description={t('permission.scopeDescription')}
          />
        </>
      )}
    </HeroLayout>
  );
}

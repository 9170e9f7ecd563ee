import LockOpen from 'lucide-react-native/icons/lock-open';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { selectShouldPrompt } from '../../features/appLock/appLockSlice';
import { unlockApp } from '../../features/appLock/appLockThunks';
import { useAppDispatch } from '../../shared/store/thunk';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { HeroLayout } from '../../shared/ui/screen/HeroLayout';
import { Text } from '../../shared/ui/Text';

export function LockScreen() {
  const { t } = useTranslation('appLock');
  const dispatch = useAppDispatch();
  const shouldPrompt = useSelector(selectShouldPrompt);
  const [hasFailed, setHasFailed] = useState(false);

  const unlock = useCallback(async () => {
    setHasFailed(false);
    setHasFailed((await dispatch(unlockApp())) === 'failed');
  }, [dispatch]);

  // The keyboard would go on typing into a hidden field, and suggest words from it.
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (shouldPrompt) {
      unlock();
    }
  }, [shouldPrompt, unlock]);

  return (
    <HeroLayout
      title={t('screen.title')}
      footer={<Button icon={LockOpen} label={t('screen.unlock')} onPress={unlock} />}
    >
      {hasFailed ? (
        <Banner tone="error" message={t('screen.failed')} />
      ) : (
        <Text tone="secondary" isCentered>
          {t('screen.message')}
        </Text>
      )}
    </HeroLayout>
  );
}

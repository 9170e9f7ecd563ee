import { useTranslation } from 'react-i18next';

import { updateSettings, useSetting } from '../../features/settings/settingsSlice';
import { useServices } from '../../shared/services/ServicesContext';
import type { SoundId } from '../../shared/sounds/soundIds';
import { useAppDispatch } from '../../shared/store/thunk';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { Section } from '../../shared/ui/Section';
import { useToast } from '../../shared/ui/toast/useToast';
import { SoundList } from '../../widgets/reminders/SoundList';

export function DefaultSoundScreen() {
  const { t } = useTranslation(['reminders', 'common']);
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { showToast } = useToast();
  const defaultSound = useSetting('defaultSound');

  async function saveDefaultSound(sound: SoundId) {
    try {
      await dispatch(updateSettings({ defaultSound: sound }));
    } catch (error) {
      logger.logError('save default sound', error);
      showToast({ message: t('common:saveFailed'), tone: 'error' });
    }
  }

  return (
    <StackScreen title={t('sound.defaultTitle')}>
      <Section footnote={t('sound.defaultFootnote')}>
        <SoundList value={defaultSound} onChange={saveDefaultSound} />
      </Section>
    </StackScreen>
  );
}

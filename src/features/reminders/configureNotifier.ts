import type { NotificationActionId, NotifierLabels } from '../../shared/services/Notifier';
import { SOUND_IDS, type SoundId } from '../../shared/sounds/soundIds';
import type { AppThunk } from '../../shared/store/thunk';
import { i18n } from '../localization/i18n';
import { describeSound } from './describeSound';
import { remindersUpdated, selectReminders } from './remindersSlice';

function buildLabels(): NotifierLabels {
  const buildAction = (id: NotificationActionId) => ({
    id,
    title: i18n.t(`reminders:action.${id}`),
  });
  const channelNames = SOUND_IDS.map(sound => [
    sound,
    i18n.t('reminders:sound.channelName', { sound: describeSound(sound) }),
  ]);
  return {
    channelNames: Object.fromEntries(channelNames) as Record<SoundId, string>,
    actions: {
      dose: [buildAction('taken'), buildAction('skip'), buildAction('snooze')],
      doseGroup: [
        { id: 'taken', title: i18n.t('reminders:action.allTaken') },
        buildAction('snooze'),
      ],
      privateGroup: [buildAction('snooze')],
      notice: [],
    },
  };
}

/** Registers the channels and action buttons, once per process. */
export function configureNotifier(): AppThunk {
  return async (dispatch, getState, { notifier }) => {
    if (!selectReminders(getState()).isConfigured) {
      await notifier.configure(buildLabels());
      dispatch(remindersUpdated({ isConfigured: true }));
    }
  };
}

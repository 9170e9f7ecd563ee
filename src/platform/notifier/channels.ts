import { AndroidImportance, type AndroidChannel } from '@notifee/react-native';

import type { NotifierLabels } from '../../shared/services/Notifier';
import { SOUND_IDS, type SoundId } from '../../shared/sounds/soundIds';

/** Android fixes a channel's sound and importance at creation. Increment this to change either. */
const CHANNEL_VERSION = 1;

export function getChannelId(sound: SoundId): string {
  return `reminders-${sound}-v${CHANNEL_VERSION}`;
}

export function buildChannels(names: NotifierLabels['channelNames']): AndroidChannel[] {
  return SOUND_IDS.map(sound => ({
    id: getChannelId(sound),
    name: names[sound],
    importance: AndroidImportance.HIGH,
    // Omitting `sound` creates a silent channel.
    sound: sound === 'system' ? 'default' : sound,
    vibration: true,
  }));
}

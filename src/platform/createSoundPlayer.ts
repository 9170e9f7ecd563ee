import type { SoundPlayer } from '../shared/services/SoundPlayer';
import { NativeDevice } from './specs/NativeDevice';

export function createSoundPlayer(): SoundPlayer {
  return {
    play: sound => NativeDevice.playSound(sound),
    stop: () => NativeDevice.stopSound(),
  };
}

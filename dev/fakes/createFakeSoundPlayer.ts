import type { SoundPlayer } from '../../src/shared/services/SoundPlayer';
import type { SoundId } from '../../src/shared/sounds/soundIds';

export type FakeSoundPlayer = SoundPlayer & {
  getPlayedSounds(): SoundId[];
  getCurrentSound(): SoundId | null;
};

export function createFakeSoundPlayer(): FakeSoundPlayer {
  const playedSounds: SoundId[] = [];
  let currentSound: SoundId | null = null;
  return {
    play(sound) {
      playedSounds.push(sound);
      currentSound = sound;
    },
    stop() {
      currentSound = null;
    },
    getPlayedSounds: () => [...playedSounds],
    getCurrentSound: () => currentSound,
  };
}

import type { SoundId } from '../sounds/soundIds';

export interface SoundPlayer {
  /** Plays a reminder sound once, and stops the previous one. */
  play(sound: SoundId): void;
  stop(): void;
}

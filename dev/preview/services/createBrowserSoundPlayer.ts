import { createFakeSoundPlayer, type FakeSoundPlayer } from '../../fakes/createFakeSoundPlayer';

const SOUND_URLS = import.meta.glob<string>('../../../assets/sounds/*.wav', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Plays the bundled sounds. The OS default sound has no file, so it is silent. */
export function createBrowserSoundPlayer(): FakeSoundPlayer {
  const player = createFakeSoundPlayer();
  const audio = new Audio();
  return {
    ...player,
    play(sound) {
      player.play(sound);
      audio.pause();
      const url = SOUND_URLS[`../../../assets/sounds/${sound}.wav`];
      if (url) {
        audio.autoplay = true;
        audio.src = url;
      }
    },
    stop() {
      player.stop();
      audio.pause();
    },
  };
}

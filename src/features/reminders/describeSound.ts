import type { SoundId } from '../../shared/sounds/soundIds';
import { i18n } from '../localization/i18n';

export function describeSound(sound: SoundId): string {
  return i18n.t(`reminders:sound.${sound}`);
}

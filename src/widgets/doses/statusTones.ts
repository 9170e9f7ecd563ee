import type { DisplayStatus } from '../../features/doses/describeDoseStatus';
import type { TintedTone } from '../../shared/ui/tones';

export const STATUS_TONES: Record<DisplayStatus, TintedTone> = {
  upcoming: 'secondary',
  due: 'accent',
  taken: 'success',
  skipped: 'secondary',
  missed: 'error',
};

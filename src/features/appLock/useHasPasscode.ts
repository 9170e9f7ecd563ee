import { defineQuery } from '../../shared/store/defineQuery';
import { hasPasscode } from './appLockThunks';

export const useHasPasscode = defineQuery('hasPasscode', hasPasscode);

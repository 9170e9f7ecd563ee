import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { FlagStorage } from '../shared/services/FlagStorage';

export function createFlagStorage(): FlagStorage {
  return createAsyncStorage('flags');
}

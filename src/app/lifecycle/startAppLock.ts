import type { StartFeature } from './RuntimeContext';

export const startAppLock: StartFeature = () => [];

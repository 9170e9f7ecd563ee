import type { StartFeature } from './RuntimeContext';

export const startSync: StartFeature = () => [];

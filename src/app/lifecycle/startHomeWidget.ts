import type { StartFeature } from './RuntimeContext';

export const startHomeWidget: StartFeature = () => [];

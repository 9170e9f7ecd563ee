import type { StartFeature } from './RuntimeContext';

export const startBilling: StartFeature = () => [];

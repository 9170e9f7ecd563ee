import type { StartFeature } from './RuntimeContext';

export const startReminders: StartFeature = () => [];

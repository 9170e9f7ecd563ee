import type { Scenario } from './seedMedication';

export const reminderScenarios = {} satisfies Record<string, Scenario>;

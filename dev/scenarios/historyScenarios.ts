import type { Scenario } from './seedMedication';

export const historyScenarios = {} satisfies Record<string, Scenario>;

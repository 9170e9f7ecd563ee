import type { Scenario } from './seedMedication';

export const syncScenarios = {} satisfies Record<string, Scenario>;

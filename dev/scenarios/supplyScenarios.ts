import type { Scenario } from './seedMedication';

export const supplyScenarios = {} satisfies Record<string, Scenario>;

import type { Scenario } from './seedMedication';

export const todayScenarios = {} satisfies Record<string, Scenario>;

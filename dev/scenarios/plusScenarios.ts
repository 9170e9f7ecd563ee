import type { Scenario } from './seedMedication';

export const plusScenarios = {} satisfies Record<string, Scenario>;

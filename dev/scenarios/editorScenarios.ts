import type { Scenario } from './seedMedication';

export const editorScenarios = {} satisfies Record<string, Scenario>;

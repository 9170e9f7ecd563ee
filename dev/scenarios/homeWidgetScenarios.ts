import type { Scenario } from './seedMedication';

export const homeWidgetScenarios = {} satisfies Record<string, Scenario>;

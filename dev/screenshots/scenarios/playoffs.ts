import type { Scenario } from '../scenario';

export const playoffsScenarios: Scenario[] = [];

import type { Scenario } from '../scenario';

export const worldCupScenarios: Scenario[] = [];

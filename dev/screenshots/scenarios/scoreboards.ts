import type { Scenario } from '../scenario';

export const scoreboardScenarios: Scenario[] = [];

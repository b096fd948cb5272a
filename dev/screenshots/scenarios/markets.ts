import type { Scenario } from '../scenario';

export const marketsScenarios: Scenario[] = [];

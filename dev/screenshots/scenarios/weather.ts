import type { Scenario } from '../scenario';

export const weatherScenarios: Scenario[] = [];

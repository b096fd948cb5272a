import type { Scenario } from '../scenario';

export const golfScenarios: Scenario[] = [];

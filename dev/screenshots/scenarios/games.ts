import type { Scenario } from '../scenario';

export const gameScenarios: Scenario[] = [];

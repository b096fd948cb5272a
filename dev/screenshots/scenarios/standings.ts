import type { Scenario } from '../scenario';

export const standingsScenarios: Scenario[] = [];

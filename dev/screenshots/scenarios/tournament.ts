import type { Scenario } from '../scenario';

export const tournamentScenarios: Scenario[] = [];

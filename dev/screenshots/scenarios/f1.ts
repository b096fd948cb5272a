import type { Scenario } from '../scenario';

export const f1Scenarios: Scenario[] = [];

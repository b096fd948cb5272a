import type { Scenario } from '../scenario';

export const lotteryScenarios: Scenario[] = [];

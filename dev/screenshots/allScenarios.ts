import type { Scenario } from './scenario';
import { f1Scenarios } from './scenarios/f1';
import { gameScenarios } from './scenarios/games';
import { golfScenarios } from './scenarios/golf';
import { lotteryScenarios } from './scenarios/lottery';
import { marketsScenarios } from './scenarios/markets';
import { messageScenarios } from './scenarios/messages';
import { playoffsScenarios } from './scenarios/playoffs';
import { scoreboardScenarios } from './scenarios/scoreboards';
import { standingsScenarios } from './scenarios/standings';
import { tournamentScenarios } from './scenarios/tournament';
import { weatherScenarios } from './scenarios/weather';
import { worldCupScenarios } from './scenarios/worldCup';

export const ALL_SCENARIOS: Scenario[] = [
  ...gameScenarios,
  ...scoreboardScenarios,
  ...tournamentScenarios,
  ...golfScenarios,
  ...standingsScenarios,
  ...playoffsScenarios,
  ...worldCupScenarios,
  ...f1Scenarios,
  ...weatherScenarios,
  ...marketsScenarios,
  ...lotteryScenarios,
  ...messageScenarios,
];

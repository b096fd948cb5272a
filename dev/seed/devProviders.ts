import { createHttpProviders, type Providers } from '@rafters/functions/providers/providers';

import { createSeededF1Provider } from './f1/seededF1Provider';
import { createSeededGamesProvider } from './games/seededGamesProvider';
import { createSeededGolfProvider } from './golf/seededGolfProvider';
import { createSeededLotteryProvider } from './lottery/seededLotteryProvider';
import { createSeededMarketsProvider } from './markets/seededMarketsProvider';
import { createSeededPlayoffsProvider } from './playoffs/seededPlayoffsProvider';
import { createSeededStandingsProvider } from './standings/seededStandingsProvider';
import { createSeededTournamentProvider } from './tournament/seededTournamentProvider';
import { createSeededWeatherProvider } from './weather/seededWeatherProvider';
import { createSeededWorldCupProvider } from './worldCup/seededWorldCupProvider';

/** Seeded records are pure functions of the time, so every functions process serves the same ones. */
export function createSeededProviders(getNowMs: () => number): Providers {
  return {
    games: createSeededGamesProvider(getNowMs),
    golf: createSeededGolfProvider(getNowMs),
    standings: createSeededStandingsProvider(getNowMs),
    playoffs: createSeededPlayoffsProvider(getNowMs),
    tournament: createSeededTournamentProvider(getNowMs),
    worldCup: createSeededWorldCupProvider(getNowMs),
    f1: createSeededF1Provider(getNowMs),
    weather: createSeededWeatherProvider(getNowMs),
    markets: createSeededMarketsProvider(getNowMs),
    lottery: createSeededLotteryProvider(getNowMs),
  };
}

/** Uses the HTTP adapter where its URL is set, and seeded records otherwise. */
export function createDevProviders(getNowMs: () => number): Providers {
  return { ...createSeededProviders(getNowMs), ...createHttpProviders(process.env) };
}

import type { F1Provider } from '../feeds/f1/f1Provider';
import type { GamesProvider } from '../feeds/games/gamesProvider';
import type { GolfProvider } from '../feeds/golf/golfProvider';
import type { LotteryProvider } from '../feeds/lottery/lotteryProvider';
import type { MarketsProvider } from '../feeds/markets/marketsProvider';
import type { PlayoffsProvider } from '../feeds/playoffs/playoffsProvider';
import type { StandingsProvider } from '../feeds/standings/standingsProvider';
import type { TournamentProvider } from '../feeds/tournament/tournamentProvider';
import type { WeatherProvider } from '../feeds/weather/weatherProvider';
import type { WorldCupProvider } from '../feeds/worldCup/worldCupProvider';
import { createEspnF1Provider } from './espn/f1/espnF1Provider';
import { createEspnGamesProvider } from './espn/games/espnGamesProvider';
import { createEspnGolfProvider } from './espn/golf/espnGolfProvider';
import { createEspnPlayoffsProvider } from './espn/playoffs/espnPlayoffsProvider';
import { createEspnStandingsProvider } from './espn/standings/espnStandingsProvider';
import { createEspnTournamentProvider } from './espn/tournament/espnTournamentProvider';
import { createEspnWorldCupProvider } from './espn/worldCup/espnWorldCupProvider';
import { createNwsWeatherProvider } from './nws/nwsWeatherProvider';
import { createSocrataLotteryProvider } from './socrata/socrataLotteryProvider';
import { createYahooMarketsProvider } from './yahoo/yahooMarketsProvider';
import { createHttpClient, type HttpClient } from './httpClient';

/** Each provider returns domain records, so a vendor's format stays inside its adapter. */
export interface Providers {
  games: GamesProvider;
  golf: GolfProvider;
  standings: StandingsProvider;
  playoffs: PlayoffsProvider;
  tournament: TournamentProvider;
  worldCup: WorldCupProvider;
  f1: F1Provider;
  weather: WeatherProvider;
  markets: MarketsProvider;
  lottery: LotteryProvider;
}

/** Returns an adapter for each provider whose URL is set in `environment`. There is no default host. */
export function createHttpProviders(
  environment: Record<string, string | undefined>,
): Partial<Providers> {
  // The sports provider answers 403 unless the user agent has this form.
  const userAgent = `Rafters/1.0 (+${environment.PROVIDER_CONTACT_URL || 'https://rafters.invalid'})`;
  const createClient = (origin: string | undefined): HttpClient | undefined =>
    origin ? createHttpClient({ origin, userAgent }) : undefined;

  const sports = createClient(environment.SPORTS_API_URL);
  const weather = createClient(environment.WEATHER_API_URL);
  const quotes = createClient(environment.QUOTES_API_URL);
  const lottery = createClient(environment.LOTTERY_API_URL);
  return {
    ...(sports && {
      games: createEspnGamesProvider(sports),
      golf: createEspnGolfProvider(sports),
      standings: createEspnStandingsProvider(sports),
      playoffs: createEspnPlayoffsProvider(sports),
      tournament: createEspnTournamentProvider(sports),
      worldCup: createEspnWorldCupProvider(sports),
      f1: createEspnF1Provider(sports),
    }),
    ...(weather && { weather: createNwsWeatherProvider(weather) }),
    ...(quotes && { markets: createYahooMarketsProvider(quotes) }),
    ...(lottery && { lottery: createSocrataLotteryProvider(lottery) }),
  };
}

import type { FeedDefinition } from './feedDefinition';
import { f1Feeds } from './f1/f1Feeds';
import { gamesFeeds } from './games/gamesFeeds';
import { golfFeeds } from './golf/golfFeeds';
import { lotteryFeeds } from './lottery/lotteryFeeds';
import { marketsFeeds } from './markets/marketsFeeds';
import { playoffsFeeds } from './playoffs/playoffsFeeds';
import { standingsFeeds } from './standings/standingsFeeds';
import { tournamentFeeds } from './tournament/tournamentFeeds';
import { weatherFeeds } from './weather/weatherFeeds';
import { worldCupFeeds } from './worldCup/worldCupFeeds';

export const FEED_DEFINITIONS: FeedDefinition[] = [
  ...gamesFeeds,
  ...golfFeeds,
  ...standingsFeeds,
  ...playoffsFeeds,
  ...tournamentFeeds,
  ...worldCupFeeds,
  ...f1Feeds,
  ...weatherFeeds,
  ...marketsFeeds,
  ...lotteryFeeds,
];

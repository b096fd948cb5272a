import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { Poll, PollLeagueId, TeamList } from '@rafters/domain/games/gameFeeds';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';

import type { FeedDefinition } from '../feedDefinition';
import { dayFeed, LEAGUE_PATTERN } from './dayFeed';
import { scheduleFeed } from './scheduleFeed';
import { scoreboardFeed, upcomingGamesFeed } from './scoreboardFeed';

const teamsFeed: FeedDefinition<TeamList> = {
  keyPattern: new RegExp(`^teams/${LEAGUE_PATTERN}$`),
  load: async ({ params, getProvider }) => {
    const [league] = params as [TeamLeagueId];
    const teams = await getProvider('games').getTeams(league);
    if (teams.length === 0)
      throw new Error(`Implausible response: league "${league}" has no teams`);
    return {
      data: { teams: teams.sort((a, b) => a.name.localeCompare(b.name, 'en')) },
      cadenceSeconds: CADENCE_SECONDS.daily,
    };
  },
};

const rankingsFeed: FeedDefinition<Poll> = {
  keyPattern: /^rankings\/(ncaaf|ncaab)$/,
  load: async ({ params, getProvider }) => {
    const [league] = params as [PollLeagueId];
    return {
      data: await getProvider('games').getPoll(league),
      cadenceSeconds: CADENCE_SECONDS.hourly,
    };
  },
};

export const gamesFeeds: FeedDefinition[] = [
  dayFeed,
  upcomingGamesFeed,
  scoreboardFeed,
  scheduleFeed,
  teamsFeed,
  rankingsFeed,
];

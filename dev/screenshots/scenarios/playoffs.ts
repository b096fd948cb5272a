import type { PlayoffLeagueId, RoundId } from '@rafters/domain/playoffs/playoffFormats';
import { addDays, EASTERN_TIME_ZONE, getEpochMs } from '@rafters/domain/time/zonedTime';

import { createContent } from '../../seed/createContent';
import { getRoundStartDate, simulatePostseason } from '../../seed/playoffs/simulatePostseason';
import type { Scenario } from '../scenario';

/** Lies within or after each league's season, and so selects the postseason that follows it. */
const SEASON_TIME = Date.parse('2027-01-01');

interface Moment {
  roundId: RoundId;
  /** Days after the round's first game. */
  dayOffset: number;
  /** US Eastern, at 40 minutes past. Games are live at 20:40, and at 16:40 in the Champions League. */
  hour: number;
}

/** Shows the slides at `slideIndexes`, for an owner who follows the host of the latest matchup. */
function createScenario(
  league: PlayoffLeagueId,
  name: string,
  { roundId, dayOffset, hour }: Moment,
  slideIndexes = [0],
): Scenario {
  const date = addDays(getRoundStartDate(league, roundId, SEASON_TIME), dayOffset);
  const nowMs = getEpochMs(date, hour * 60 + 40, EASTERN_TIME_ZONE);
  const teamId = simulatePostseason(league, nowMs).at(-1)?.game.home.id;
  return {
    name: `playoffs-${league}-${name}`,
    kind: 'playoffs',
    content: createContent({ follows: [`league:${league}`, `team:${league}:${teamId}`] }),
    now: new Date(nowMs).toISOString(),
    selectSlides: (slides) => slideIndexes.flatMap((index) => slides.at(index) ?? []),
  };
}

export const playoffsScenarios: Scenario[] = [
  createScenario(
    'nba',
    'play-in',
    { roundId: 'playInElimination', dayOffset: 0, hour: 20 },
    [0, 1],
  ),
  createScenario('nba', 'first-round', { roundId: 'first', dayOffset: 6, hour: 20 }, [0, 2]),
  createScenario('nba', 'finals', { roundId: 'final', dayOffset: 5, hour: 12 }, [1, -1]),
  createScenario('nba', 'champion', { roundId: 'final', dayOffset: 13, hour: 12 }),
  createScenario('wnba', 'semifinals', { roundId: 'semifinal', dayOffset: 2, hour: 20 }, [0, 1]),
  createScenario('nhl', 'before-start', { roundId: 'first', dayOffset: -1, hour: 12 }, [0, -1]),
  createScenario('mlb', 'wild-card', { roundId: 'first', dayOffset: 2, hour: 20 }),
  createScenario('mlb', 'championship-series', { roundId: 'semifinal', dayOffset: 4, hour: 20 }),
  createScenario('mls', 'wild-card', { roundId: 'wildCard', dayOffset: 0, hour: 20 }),
  createScenario('mls', 'round-one', { roundId: 'first', dayOffset: 6, hour: 20 }, [0, 2]),
  createScenario('nfl', 'wild-card', { roundId: 'first', dayOffset: 1, hour: 20 }),
  createScenario('nfl', 'reseeded', { roundId: 'quarterfinal', dayOffset: -2, hour: 12 }),
  createScenario('nfl', 'super-bowl', { roundId: 'final', dayOffset: 0, hour: 20 }, [-1]),
  createScenario('ucl', 'second-legs', { roundId: 'first', dayOffset: 13, hour: 16 }, [0, 1]),
  createScenario('ucl', 'semifinals', { roundId: 'semifinal', dayOffset: 5, hour: 12 }),
  createScenario('ucl', 'champion', { roundId: 'final', dayOffset: 1, hour: 12 }),
  createScenario('ucl', 'before-final', { roundId: 'final', dayOffset: -1, hour: 12 }, [0, 1]),
];

import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import type { FeedKey } from '@rafters/domain/feeds/feedKey';
import { DAY_MS } from '@rafters/domain/time/durations';
import { buildWorldCup, hasKnownTeams } from '@rafters/domain/worldCup/buildWorldCup';
import {
  EDITION_INTERVAL_YEARS,
  getEditionYear,
  type WorldCup,
  type WorldCupMatch,
} from '@rafters/domain/worldCup/worldCup';

import { deriveFeed, type FeedDefinition } from '../feedDefinition';
import {
  assertNotEmptied,
  createDayResult,
  readActiveDays,
  trimEntry,
} from '../playoffs/activeDays';

/** Longer than the rest days between two rounds. */
const NEARBY_MATCH_MS = 3 * DAY_MS;

function getMatchesKey(dayOrYear: string | number): FeedKey<WorldCupMatch[]> {
  return `world-cup-matches/${dayOrYear}`;
}

const dayFeed: FeedDefinition<WorldCupMatch[]> = {
  keyPattern: /^world-cup-matches\/(\d{4}-\d\d-\d\d)$/,
  isInternal: true,
  load: async ({ params: [date = ''], nowMs, previous, getProvider }) =>
    createDayResult(await getProvider('worldCup').getMatches(date), previous, nowMs),
};

const editionFeed: FeedDefinition<WorldCupMatch[]> = {
  keyPattern: /^world-cup-matches\/(\d{4})$/,
  isInternal: true,
  load: async ({ params: [year = ''], nowMs, previous, getProvider }) => {
    const matches = await getProvider('worldCup').getMatches(year);
    assertNotEmptied(matches, previous);
    const isUnderWay = matches.some(
      ({ game }) => Math.abs(Date.parse(game.startUtc) - nowMs) < NEARBY_MATCH_MS,
    );
    return {
      data: matches.map(trimEntry),
      cadenceSeconds: isUnderWay ? CADENCE_SECONDS.hourly : CADENCE_SECONDS.daily,
    };
  },
};

const worldCupFeed: FeedDefinition<WorldCup> = {
  keyPattern: /^bracket\/world-cup$/,
  load: async ({ nowMs, readFeed }) => {
    let year = getEditionYear(new Date(nowMs).getUTCFullYear());
    let edition = await readFeed(getMatchesKey(year));
    // Until the provider lists the draw, the previous edition is still the latest.
    if (!hasKnownTeams(edition.data)) {
      year -= EDITION_INTERVAL_YEARS;
      edition = await readFeed(getMatchesKey(year));
    }
    if (!hasKnownTeams(edition.data))
      throw new Error(`Edition ${year} has no match with a known team`);

    const { entries, days } = await readActiveDays(edition.data, nowMs, (date) =>
      readFeed(getMatchesKey(date)),
    );
    return deriveFeed(buildWorldCup(year, entries), [edition, ...days]);
  },
};

export const worldCupFeeds: FeedDefinition[] = [dayFeed, editionFeed, worldCupFeed];

import type { Slide } from '@rafters/domain/slides/buildSlides';

import { type ContentOptions, createContent } from '../../seed/createContent';
import { getSeededStandings } from '../../seed/standings/seededStandingsProvider';
import type { Scenario } from '../scenario';

const MAY = '2027-05-02T18:00Z';
const AUGUST = '2027-08-10T18:00Z';
const OCTOBER = '2027-10-12T18:00Z';
const NOVEMBER = '2026-11-16T18:00Z';

function createScenario(name: string, options: ContentOptions, now?: string): Scenario {
  return { name: `standings-${name}`, kind: 'standings', content: createContent(options), now };
}

function selectFirstTable(slides: Slide[]): Slide[] {
  const tableSlides = slides.filter((slide) => !slide.id.includes('/poll/'));
  return tableSlides.filter((slide) => slide.page?.groupId === tableSlides[0]?.page?.groupId);
}

/** Shows a conference of only `teamCount` teams under `name`. */
function createSmallConferenceScenario(
  scenarioName: string,
  name: string,
  teamCount: number,
): Scenario {
  const { groups, ...season } = getSeededStandings('ncaaf', Date.parse(NOVEMBER));
  const rows = groups.flatMap((group) => group.rows).slice(0, teamCount);
  const standings = { ...season, groups: [{ id: '18', name, shortName: name, rows }] };
  const rotation = { conferenceIds: { ncaaf: ['18'] } };
  return {
    ...createScenario(scenarioName, { follows: ['league:ncaaf'], rotation }, NOVEMBER),
    providers: { standings: { getStandings: () => Promise.resolve(standings) } },
    selectSlides: selectFirstTable,
  };
}

export const standingsScenarios: Scenario[] = [
  {
    ...createScenario('nba-delayed', { follows: ['league:nba', 'team:nba:2'] }),
    status: { isDelayed: true, isOffline: true },
    selectSlides: selectFirstTable,
  },
  createScenario(
    'nba-final-both',
    { follows: ['league:nba', 'team:nba:16'], rotation: { standingsGroupings: { nba: 'both' } } },
    MAY,
  ),
  createScenario('wnba', { follows: ['league:wnba', 'team:wnba:9'] }, OCTOBER),
  createScenario('nhl-both', {
    follows: ['league:nhl', 'team:nhl:21'],
    rotation: { standingsGroupings: { nhl: 'both' } },
  }),
  createScenario('nfl-final-both', {
    follows: ['league:nfl', 'team:nfl:8'],
    rotation: { standingsGroupings: { nfl: 'both' } },
  }),
  createScenario('mlb', { follows: ['league:mlb', 'team:mlb:2'] }, AUGUST),
  {
    ...createScenario(
      'mlb-final-league',
      { follows: ['league:mlb'], rotation: { standingsGroupings: { mlb: 'conference' } } },
      OCTOBER,
    ),
    selectSlides: selectFirstTable,
  },
  createScenario('ncaaf', { follows: ['league:ncaaf', 'team:ncaaf:130'] }, NOVEMBER),
  createSmallConferenceScenario('ncaaf-independents', 'FBS Independents', 3),
  createScenario('ncaab', {
    follows: ['league:ncaab', 'team:ncaab:150'],
    rotation: { conferenceIds: { ncaab: ['2', '12'] } },
  }),
  createScenario('epl', { follows: ['league:epl', 'team:epl:359'] }),
  createScenario('ucl', { follows: ['league:ucl', 'team:epl:359'] }),
  createScenario('mls', { follows: ['league:mls', 'team:mls:20232'] }, AUGUST),
];

import { groupBy } from '@rafters/domain/collections/arrays';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';
import { rankByRecord } from '@rafters/domain/standings/rankTeams';
import type { GroupLabel, Standings, TeamStanding } from '@rafters/domain/standings/standings';
import type { StandingsProvider } from '@rafters/functions/feeds/standings/standingsProvider';

import { getSeededWorldCupStandings } from '../worldCup/seededWorldCupProvider';
import { getSeededClinch, getSeededZone } from './seededMarks';
import { getSeededSeason } from './seededSeasons';
import { type SimulatedTeam, simulateSeason } from './simulateSeason';

/** The provider's ids, which the default choice of conferences relies on. */
const CONFERENCE_IDS: Partial<Record<TeamLeagueId, Record<string, string>>> = {
  ncaaf: { ACC: '1', 'Big 12': '4', 'Big Ten': '5', SEC: '8', MAC: '15', 'Ivy League': '22' },
  ncaab: { ACC: '2', 'Big 12': '8', 'Big Ten': '7', SEC: '23', MAC: '14', 'Ivy League': '12' },
};

/** Teams of each division that are in the playoffs whatever the other divisions' records. */
const DIVISION_BERTH_COUNTS: Partial<Record<TeamLeagueId, number>> = { nfl: 1, mlb: 1, nhl: 3 };

function createLabel(league: TeamLeagueId, name: string): GroupLabel {
  return { id: CONFERENCE_IDS[league]?.[name] ?? name, name, shortName: name };
}

function getIdsByRecord(teams: SimulatedTeam[]): string[] {
  return rankByRecord(teams.map(({ standing }) => standing)).map(({ team }) => team.id);
}

/** Returns team ids with the divisions' qualifiers first, and each part by record. */
function getIdsByQualification(league: TeamLeagueId, teams: SimulatedTeam[]): string[] {
  const qualifierIds = [...groupBy(teams, ({ division }) => division).values()].flatMap(
    (division) => getIdsByRecord(division).slice(0, DIVISION_BERTH_COUNTS[league] ?? 0),
  );
  const ids = getIdsByRecord(teams);
  return [...new Set([...ids.filter((id) => qualifierIds.includes(id)), ...ids])];
}

export function getSeededStandings(league: TeamLeagueId, nowMs: number): Standings<TeamStanding> {
  const season = getSeededSeason(league, nowMs);
  const teams = simulateSeason(league, season);

  const groups = [...groupBy(teams, ({ conference }) => conference)].flatMap(
    ([conference, conferenceTeams]) => {
      const playoffIds = getIdsByQualification(league, league === 'wnba' ? teams : conferenceTeams);
      const seedIds = ['wnba', 'nhl'].includes(league)
        ? getIdsByRecord(conferenceTeams)
        : playoffIds;
      const createRow = ({ team, standing }: SimulatedTeam): TeamStanding => {
        const seed = seedIds.indexOf(team.id) + 1;
        const clinch = getSeededClinch(league, playoffIds.indexOf(team.id) + 1);
        const zone = getSeededZone(league, seed);
        return { ...standing, seed, zone, clinch: season.isComplete ? clinch : undefined };
      };
      return [...groupBy(conferenceTeams, ({ division }) => division)].map(
        ([division, members]) => ({
          ...createLabel(league, division ?? conference),
          conference: division === undefined ? undefined : createLabel(league, conference),
          rows: members.map(createRow),
        }),
      );
    },
  );
  return { season: season.year, seasonLabel: season.label, groups };
}

export function createSeededStandingsProvider(getNowMs: () => number): StandingsProvider {
  return {
    getStandings: (league) =>
      Promise.resolve(
        league === 'world-cup'
          ? getSeededWorldCupStandings(getNowMs())
          : getSeededStandings(league, getNowMs()),
      ),
  };
}

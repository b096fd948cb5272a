import { groupBy } from '../collections/arrays';
import { memoizeByIdentity } from '../collections/memoize';
import { type GameLeagueId, LEAGUES } from '../leagues/leagues';
import { getGamesPlayed, getWinMargin, getWinPercentage } from './records';
import {
  ELIMINATED_MARK,
  type GroupLabel,
  type Standings,
  type StandingsGroup,
  type StandingsRow,
  type TeamStanding,
} from './standings';

/** Returns a value of which more ranks higher. */
type Criterion = (standing: TeamStanding) => number;

const getSeedScore: Criterion = ({ seed }) => -(seed ?? Number.MAX_SAFE_INTEGER);
const getConferencePercentage: Criterion = ({ conferenceRecord }) =>
  getWinPercentage(conferenceRecord ?? { wins: 0, losses: 0 });

const PERCENTAGE_CRITERIA: Criterion[] = [
  getWinPercentage,
  getWinMargin,
  // Of two teams with one record, the eliminated one lost the tiebreaker.
  ({ clinch }) => (clinch?.mark === ELIMINATED_MARK ? 0 : 1),
  getSeedScore,
];
const POINTS_CRITERIA: Criterion[] = [
  ({ points }) => points ?? 0,
  ({ goalDifference }) => goalDifference ?? 0,
  (standing) => -getGamesPlayed(standing),
  ({ wins }) => wins,
];

/** The name and then the id settle what is left, so the input order never matters. */
function rankByCriteria(standings: readonly TeamStanding[], criteria: Criterion[]): StandingsRow[] {
  const compareStandings = (first: TeamStanding, second: TeamStanding): number => {
    for (const getScore of criteria) {
      const difference = getScore(second) - getScore(first);
      if (difference !== 0) return difference;
    }
    return (
      first.team.name.localeCompare(second.team.name) || first.team.id.localeCompare(second.team.id)
    );
  };
  return [...standings]
    .sort(compareStandings)
    .map((standing, index) => ({ ...standing, rank: index + 1 }));
}

function getRecordCriteria(standings: readonly TeamStanding[]): Criterion[] {
  const hasPoints = standings.every((standing) => standing.points !== undefined);
  return hasPoints ? POINTS_CRITERIA : PERCENTAGE_CRITERIA;
}

/** Ranks by record first, for teams whose seeds come from different conferences. */
export function rankByRecord(standings: readonly TeamStanding[]): StandingsRow[] {
  return rankByCriteria(standings, getRecordCriteria(standings));
}

/** Seeds carry the league's tiebreakers, so they decide whenever every team has one. */
function rankBySeed(standings: readonly TeamStanding[]): StandingsRow[] {
  const hasSeeds = standings.every((standing) => standing.seed !== undefined);
  return hasSeeds
    ? rankByCriteria(standings, [getSeedScore, ...getRecordCriteria(standings)])
    : rankByRecord(standings);
}

/** Ranks the teams of one division, conference or table by `league`'s rule. */
export function rankTeams(
  league: GameLeagueId,
  standings: readonly TeamStanding[],
): StandingsRow[] {
  const usesConferenceRecord =
    LEAGUES[league].isCollege && standings.some((standing) => standing.conferenceRecord);
  return usesConferenceRecord
    ? rankByCriteria(standings, [getConferencePercentage, ...PERCENTAGE_CRITERIA])
    : rankBySeed(standings);
}

export interface Conference extends GroupLabel {
  /** Every team of the conference, by seed. */
  rows: StandingsRow[];
  /** The conference's divisions, or its only table. */
  groups: StandingsGroup[];
}

/** Joins divisions into their conferences. A group that is not a division stands for itself. */
export const getConferences = memoizeByIdentity(({ groups }: Standings): Conference[] => {
  const groupsByConference = groupBy(groups, (group) => (group.conference ?? group).id);
  return [...groupsByConference.values()].flatMap((conferenceGroups) => {
    const [firstGroup] = conferenceGroups;
    if (!firstGroup) return [];
    const { id, name, shortName } = firstGroup.conference ?? firstGroup;
    const rows = firstGroup.conference
      ? rankBySeed(conferenceGroups.flatMap((group) => group.rows))
      : firstGroup.rows;
    return [{ id, name, shortName, rows, groups: conferenceGroups }];
  });
});

/** Returns every team in one table, as the WNBA seeds its playoffs. */
export const getLeagueWideRows = memoizeByIdentity(({ groups }: Standings): StandingsRow[] =>
  rankByRecord(groups.flatMap((group) => group.rows)),
);

import { z } from 'zod';

import { memoizeByIdentity } from '../collections/memoize';
import { type GameLeagueId, isLeagueId, isTeamLeagueId, type LeagueId } from '../leagues/leagues';

export const FOLLOW_KINDS = [
  'team',
  'league',
  'golfer',
  'zip',
  'symbol',
  'lottery',
  'tourney_team',
] as const;
export type FollowKind = (typeof FOLLOW_KINDS)[number];

export const MAX_FOLLOW_LABEL_LENGTH = 80;

/**
 * `users/{uid}/follows/{kind}:{ref}`. `ref` by kind: team `nfl:8` (league and team id); league
 * `nfl`; golfer `9037`; zip `02108`; symbol `BRK.B`; lottery `powerball`; tourney_team `2027:150`
 * (tournament year and team id).
 */
export const followSchema = z.object({
  id: z.string(),
  kind: z.enum(FOLLOW_KINDS),
  ref: z.string(),
  label: z.string(),
  sort: z.number(),
});
export type Follow = z.infer<typeof followSchema>;

/** What a picker supplies to create a follow. */
export type FollowTarget = Pick<Follow, 'kind' | 'ref' | 'label'>;

export interface FollowedTeam {
  league: GameLeagueId;
  teamId: string;
  label: string;
}

/** The id is derived from the target, so following it twice cannot create two documents. */
export function getFollowId({ kind, ref }: Pick<Follow, 'kind' | 'ref'>): string {
  return `${kind}:${ref}`;
}

export function getTeamRef(league: GameLeagueId, teamId: string): string {
  return `${league}:${teamId}`;
}

export function getFollowsOfKind(follows: readonly Follow[], kind: FollowKind): Follow[] {
  return follows.filter((follow) => follow.kind === kind);
}

export function getFollowedLeagues(follows: readonly Follow[]): LeagueId[] {
  return getFollowsOfKind(follows, 'league')
    .map((follow) => follow.ref)
    .filter(isLeagueId);
}

export const getFollowedTeams = memoizeByIdentity(
  (follows: readonly Follow[]): readonly FollowedTeam[] =>
    getFollowsOfKind(follows, 'team').flatMap(({ ref, label }) => {
      const [league = '', teamId = ''] = ref.split(':');
      return isTeamLeagueId(league) || league === 'world-cup' ? [{ league, teamId, label }] : [];
    }),
);

/** A soccer club has one id in every competition, so a follow in one applies to the others. */
export function getSharedCompetitions<League extends GameLeagueId>(
  league: League,
): (League | 'epl' | 'ucl')[] {
  return league === 'epl' || league === 'ucl' ? ['epl', 'ucl'] : [league];
}

/** Returns the ids of the followed teams that can appear in `league`. */
export function getFollowedTeamIds(follows: readonly Follow[], league: GameLeagueId): string[] {
  const leagues = getSharedCompetitions(league);
  return getFollowedTeams(follows)
    .filter((team) => leagues.includes(team.league))
    .map((team) => team.teamId);
}

import { type Follow, type FollowTarget, getFollowsOfKind } from '../account/follows';
import { deduplicateBy } from '../collections/arrays';
import { getFeedData } from '../feeds/feedKey';
import type { Game, Team } from '../games/game';
import type { FeedKeyContext } from '../slides/slideSource';
import { isTournamentCurrent } from './calendar';
import { TOURNAMENT_KEY } from './tournament';
import { indexTournament } from './tournamentIndex';

export interface TournamentPick {
  teamId: string;
  /** The team's name when it was picked. */
  label: string;
}

export function getPickTarget(year: number, team: Pick<Team, 'id' | 'shortName'>): FollowTarget {
  return { kind: 'tourney_team', ref: `${year}:${team.id}`, label: team.shortName };
}

export function getPicks(follows: readonly Follow[], year: number): TournamentPick[] {
  const prefix = `${year}:`;
  return getFollowsOfKind(follows, 'tourney_team')
    .filter(({ ref }) => ref.startsWith(prefix))
    .map(({ ref, label }) => ({ teamId: ref.slice(prefix.length), label }));
}

/** Returns every listed game, past or to come, of the owner's picks in the current tournament. */
export function getPickedGames({ content, feeds, nowMs }: FeedKeyContext): Game[] {
  const tournament = getFeedData(feeds, TOURNAMENT_KEY);
  if (!tournament || !isTournamentCurrent(tournament, nowMs)) return [];
  const index = indexTournament(tournament);
  const games = getPicks(content.follows, tournament.year)
    .flatMap(({ teamId }) => index.getPath(teamId))
    .flatMap(({ game }) => game ?? []);
  return deduplicateBy(games, ({ id }) => id);
}

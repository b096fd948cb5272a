import { type Follow, type FollowTarget, getFollowsOfKind } from '../account/follows';
import type { Team } from '../games/game';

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

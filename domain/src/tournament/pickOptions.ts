import { groupBy } from '../collections/arrays';
import type { Team } from '../games/game';
import type { TournamentPick } from './picks';
import { formatPickState, summarizePick } from './pickSummary';
import type { Tournament, TournamentTeam } from './tournament';
import { indexTournament } from './tournamentIndex';

/** A team that the owner can pick or has picked. */
export interface PickOption {
  team: TournamentTeam;
  /** The team's state in the tournament. */
  detail?: string;
}

export interface PickGroup {
  title?: string;
  options: PickOption[];
}

/** Returns the field by seed, each team with its state. */
export function getFieldOptions(tournament: Tournament): PickOption[] {
  const index = indexTournament(tournament);
  return [...tournament.teams]
    .sort((a, b) => (a.seed ?? 0) - (b.seed ?? 0))
    .map((team) => ({
      team,
      detail: formatPickState(summarizePick({ teamId: team.id, label: team.name }, index)),
    }));
}

/** Keeps the order of `options` within a region. Teams without a region come last. */
export function groupByRegion(options: readonly PickOption[]): PickGroup[] {
  const otherTitle = options.some(({ team }) => team.region) ? 'Other teams' : undefined;
  return [...groupBy(options, ({ team }) => team.region)]
    .sort(([a = ''], [b = '']) => Number(!a) - Number(!b) || a.localeCompare(b))
    .map(([region, regionOptions]) => ({
      title: region ? `${region} Region` : otherTitle,
      options: regionOptions,
    }));
}

/**
 * Returns an option for every pick, so that one outside `options` can still be removed. `allTeams`
 * supplies the badge of such a pick.
 */
export function getPickedOptions(
  picks: readonly TournamentPick[],
  options: readonly PickOption[],
  allTeams: readonly Team[],
): PickOption[] {
  return picks.map(({ teamId, label }) => {
    const option = options.find(({ team }) => team.id === teamId);
    if (option) return option;
    const unlistedTeam = {
      id: teamId,
      name: label,
      shortName: label,
      abbreviation: label.charAt(0),
    };
    return {
      team: allTeams.find(({ id }) => id === teamId) ?? unlistedTeam,
      detail: formatPickState({ state: 'notInField', path: [] }),
    };
  });
}

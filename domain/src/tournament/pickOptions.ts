import { groupBy } from '../collections/arrays';
import type { Team } from '../games/game';
import { joinDetails } from '../text/formatText';
import type { TournamentPick } from './picks';
import { type PickSummary, summarizePick } from './pickSummary';
import { getRoundLabel } from './rounds';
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

function describeState({ state, path }: PickSummary): string {
  const roundLabel = getRoundLabel(path.at(-1)?.round ?? 0);
  return {
    champion: 'National champion',
    playing: joinDetails('Playing now', roundLabel),
    alive: joinDetails('Alive', roundLabel),
    out: joinDetails('Out', roundLabel),
    notInField: 'Not in the field',
  }[state];
}

/** Returns the field by seed, each team with its state. */
export function getFieldOptions(tournament: Tournament): PickOption[] {
  const index = indexTournament(tournament);
  return [...tournament.teams]
    .sort((a, b) => (a.seed ?? 0) - (b.seed ?? 0))
    .map((team) => ({
      team,
      detail: describeState(summarizePick({ teamId: team.id, label: team.name }, index)),
    }));
}

/** Keeps the order of `options` within a region. Teams without a region form an untitled group. */
export function groupByRegion(options: readonly PickOption[]): PickGroup[] {
  return [...groupBy(options, ({ team }) => team.region)]
    .sort(([a = ''], [b = '']) => a.localeCompare(b))
    .map(([region, regionOptions]) => ({
      title: region && `${region} Region`,
      options: regionOptions,
    }));
}

/** Returns an option for every pick, so that one outside `options` can still be removed. */
export function getPickedOptions(
  picks: readonly TournamentPick[],
  options: readonly PickOption[],
  isFieldAnnounced: boolean,
): PickOption[] {
  return picks.map(({ teamId, label }) => {
    const team: Team = {
      id: teamId,
      name: label,
      shortName: label,
      abbreviation: label.slice(0, 3).toUpperCase(),
    };
    const detail = isFieldAnnounced ? 'Not in the field' : undefined;
    return options.find((option) => option.team.id === teamId) ?? { team, detail };
  });
}

import { formatTeamNames } from '../brackets/teamNames';
import type { Game, Team } from '../games/game';
import { joinDetails } from '../text/formatText';
import type { CalendarDate } from '../time/zonedTime';
import { getContenders, getScore } from './matchups';
import type { TournamentPick } from './picks';
import { getRoundLabel, ROUNDS } from './rounds';
import type { TournamentTeam } from './tournament';
import type { TournamentIndex } from './tournamentIndex';

/** In display order. */
export const PICK_STATES = ['champion', 'playing', 'alive', 'out', 'notInField'] as const;
export type PickState = (typeof PICK_STATES)[number];

/** One round that a team has reached. */
export interface PathStep {
  round: number;
  outcome: 'won' | 'lost' | 'live' | 'upcoming';
  opponent?: TournamentTeam;
  /** The two teams that play to become the `opponent`. */
  contenders?: TournamentTeam[];
  score?: number;
  opponentScore?: number;
  game?: Game;
  date?: CalendarDate;
}

export interface PickSummary {
  teamId: string;
  name: string;
  state: PickState;
  /** Absent for a pick outside the field until the list of all teams has loaded. */
  team?: TournamentTeam;
  /** The last step is the live game, the next game or the one that ended the team's run. */
  path: PathStep[];
}

/** The width of "(16) " at the minimum font size. */
const SEED_PREFIX_WIDTH = 44;

const STATES_BY_LAST_OUTCOME: Record<PathStep['outcome'], PickState> = {
  won: 'champion',
  lost: 'out',
  live: 'playing',
  upcoming: 'alive',
};

const STATE_LABELS: Record<PickState, string> = {
  champion: 'Champion',
  playing: 'Playing now',
  alive: 'Alive',
  out: 'Out',
  notInField: 'Not in the field',
};

export function buildPathSteps(teamId: string, index: TournamentIndex): PathStep[] {
  const steps = index.getPath(teamId).map((slot): PathStep => {
    const opponentIndex = 1 - slot.teamIds.indexOf(teamId);
    const opponent = index.getTeam(slot.teamIds[opponentIndex]);
    const result = slot.winnerId === teamId ? 'won' : 'lost';
    const progress = slot.game?.status === 'live' ? 'live' : 'upcoming';
    return {
      round: slot.round,
      outcome: slot.winnerId === undefined ? progress : result,
      opponent,
      contenders: getContenders(index.getFeeder(slot, opponentIndex), index),
      score: getScore(slot, teamId),
      opponentScore: getScore(slot, opponent?.id),
      game: slot.game,
      date: slot.date,
    };
  });
  // A regional winner has no semifinal slot until the pairing is known.
  const lastStep = steps.at(-1);
  return lastStep?.outcome === 'won' && lastStep.round < ROUNDS.championship
    ? [...steps, { round: lastStep.round + 1, outcome: 'upcoming' }]
    : steps;
}

export function summarizePick(
  { teamId, label }: TournamentPick,
  index: TournamentIndex,
  allTeams: readonly Team[] = [],
): PickSummary {
  const team = index.getTeam(teamId) ?? allTeams.find(({ id }) => id === teamId);
  const path = buildPathSteps(teamId, index);
  const lastStep = path.at(-1);
  const state = lastStep ? STATES_BY_LAST_OUTCOME[lastStep.outcome] : 'notInField';
  return { teamId, name: team?.shortName ?? label, state, team, path };
}

/** Returns "Alive · Sweet 16", "Out · First Round" or "Champion". */
export function formatPickState({ state, path }: Pick<PickSummary, 'state' | 'path'>): string {
  const step = state === 'champion' ? undefined : path.at(-1);
  return joinDetails(STATE_LABELS[state], step && getRoundLabel(step.round));
}

/** Returns "81–58", with the team's own score first. */
export function formatResult({
  score,
  opponentScore,
}: Pick<PathStep, 'score' | 'opponentScore'>): string | undefined {
  return score === undefined || opponentScore === undefined
    ? undefined
    : `${score}–${opponentScore}`;
}

/** Returns "No. 1 seed · East". */
export function formatSeedAndRegion({ seed, region }: TournamentTeam): string {
  return joinDetails(seed !== undefined && `No. ${seed} seed`, region);
}

/** Returns "(9) TCU", "Duke or TCU" or "To be decided", to fit `width` canvas units. */
export function formatOpponent({ opponent, contenders }: PathStep, width: number): string {
  if (!opponent) return contenders ? formatTeamNames(contenders, width) : 'To be decided';
  const name = formatTeamNames([opponent], width - SEED_PREFIX_WIDTH);
  return opponent.seed ? `(${opponent.seed}) ${name}` : name;
}

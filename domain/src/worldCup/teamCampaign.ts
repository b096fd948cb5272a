import type { Champion } from '../brackets/bracket';
import type { Game, GameTeam } from '../games/game';
import { hasStarted } from '../games/gameStatus';
import { getWinnerId } from '../playoffs/series';
import type { Standings } from '../standings/standings';
import { formatOrdinal } from '../text/formatText';
import { getTeamMatches, type WorldCupTeam } from './matches';
import { STAGE_NAMES, type WorldCup, type WorldCupMatch } from './worldCup';

export type Outcome = 'win' | 'draw' | 'loss';

/** A match as one of its teams sees it. */
export interface CampaignMatch {
  game: Game;
  /** "Group D", "Quarterfinals". */
  stageLabel: string;
  opponent: GameTeam;
  /** "2–1", with the team's own goals first. Absent before kick-off. */
  score?: string;
  shootoutScore?: string;
  outcome?: Outcome;
}

export interface TeamCampaign {
  team: WorldCupTeam;
  /** "2nd in Group D", "Out in the round of 16", "Champions". */
  headline: string;
  state: 'alive' | 'out' | 'champion';
  matches: CampaignMatch[];
}

type Progress = Pick<TeamCampaign, 'headline' | 'state'>;

function getOutcome(game: Game, teamId: string): Outcome | undefined {
  if (game.status !== 'final') return undefined;
  const winnerId = getWinnerId(game);
  if (winnerId === undefined) return 'draw';
  return winnerId === teamId ? 'win' : 'loss';
}

function toCampaignMatch({ game, stage, groupName }: WorldCupMatch, teamId: string): CampaignMatch {
  const [own, opponent] = game.home.id === teamId ? [game.home, game.away] : [game.away, game.home];
  const hasShootout = own.shootoutScore !== undefined && opponent.shootoutScore !== undefined;
  return {
    game,
    stageLabel: groupName ?? STAGE_NAMES[stage],
    opponent,
    score: hasStarted(game) ? `${own.score}–${opponent.score}` : undefined,
    shootoutScore: hasShootout ? `${own.shootoutScore}–${opponent.shootoutScore}` : undefined,
    outcome: getOutcome(game, teamId),
  };
}

function getGroupProgress(
  { games }: WorldCup,
  team: WorldCupTeam,
  standings: Standings | undefined,
): Progress {
  const isKnockoutFieldSet = games.every(
    ({ round, sides }) => round > 1 || sides.every((side) => side.team),
  );
  if (isKnockoutFieldSet) return { headline: 'Out in the group stage', state: 'out' };

  const row = standings?.groups
    .flatMap(({ rows }) => rows)
    .find((candidate) => candidate.team.id === team.id);
  const groupName = team.groupName ?? STAGE_NAMES.group;
  const hasPlayed = row !== undefined && row.wins + row.losses + (row.ties ?? 0) > 0;
  return {
    headline: hasPlayed ? `${formatOrdinal(row.rank)} in ${groupName}` : groupName,
    state: 'alive',
  };
}

function getKnockoutProgress({ game, stage }: WorldCupMatch, teamId: string): Progress {
  const outcome = getOutcome(game, teamId);
  const stageName = STAGE_NAMES[stage].toLowerCase();
  if (stage === 'thirdPlace') {
    if (!outcome) return { headline: 'Playing for third place', state: 'alive' };
    return { headline: outcome === 'win' ? 'Third place' : 'Fourth place', state: 'out' };
  }
  if (outcome === 'loss')
    return { headline: stage === 'final' ? 'Runners-up' : `Out in the ${stageName}`, state: 'out' };
  if (outcome !== 'win') return { headline: `In the ${stageName}`, state: 'alive' };
  return stage === 'final'
    ? { headline: 'Champions', state: 'champion' }
    : { headline: `Through the ${stageName}`, state: 'alive' };
}

export function getTeamCampaign(
  worldCup: WorldCup,
  team: WorldCupTeam,
  standings: Standings | undefined,
): TeamCampaign {
  const matches = getTeamMatches(worldCup, team.id);
  const lastMatch = matches.at(-1);
  return {
    team,
    ...(lastMatch && lastMatch.stage !== 'group'
      ? getKnockoutProgress(lastMatch, team.id)
      : getGroupProgress(worldCup, team, standings)),
    matches: matches.map((match) => toCampaignMatch(match, team.id)),
  };
}

/** Returns undefined until the final is decided. */
export function getWorldCupChampion(worldCup: WorldCup): Champion | undefined {
  const final = worldCup.games.find(({ stage }) => stage === 'final');
  const team = final?.sides.find((side) => side.team && side.team.id === final.winnerId)?.team;
  if (!team) return undefined;
  return {
    team,
    title: `${worldCup.year} World Champions`,
    detail: final.game?.venue,
    wins: getTeamMatches(worldCup, team.id)
      .filter(({ stage }) => stage !== 'group')
      .map((match) => {
        const { stageLabel, opponent, score = '', shootoutScore } = toCampaignMatch(match, team.id);
        const roundLabel = shootoutScore
          ? `${stageLabel} · ${shootoutScore} on penalties`
          : stageLabel;
        return { roundLabel, opponent, result: score };
      }),
  };
}

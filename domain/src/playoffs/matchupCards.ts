import type { BracketMatchup, BracketSide } from '../brackets/bracket';
import type { Game } from '../games/game';
import { hasStarted } from '../games/gameStatus';
import { findGameTeam } from '../games/gameTeams';
import { formatOrdinal } from '../text/formatText';
import type { PlayoffFormat, RoundFormat } from './playoffFormats';
import type { PlayoffMatchup, PlayoffSide } from './playoffs';

export function getRoundFormat(format: PlayoffFormat, { roundId }: PlayoffMatchup): RoundFormat {
  const round = [...(format.qualifying?.games ?? []), ...format.rounds].find(
    ({ id }) => id === roundId,
  );
  if (!round) throw new Error(`Format "${format.title}" has no round "${roundId}"`);
  return round;
}

export function findLiveGame({ games }: PlayoffMatchup): Game | undefined {
  return games.find((game) => game.status === 'live');
}

/** Returns the game in progress, or else the next one. */
export function findCurrentGame(matchup: PlayoffMatchup): Game | undefined {
  return findLiveGame(matchup) ?? matchup.games.find((game) => !hasStarted(game));
}

/** Returns the game's number in its series or tie, from 1. */
export function getGameNumber({ games }: PlayoffMatchup, game: Game): number {
  const listedNumber = game.leg ?? /\bGame (\d)/i.exec(game.roundLabel ?? '')?.[1];
  return Number(listedNumber ?? games.indexOf(game) + 1);
}

/** Returns "Game 5" or "2nd leg". */
export function formatGameNumber({ gameCount }: RoundFormat, gameNumber: number): string {
  return gameCount === 2 ? `${formatOrdinal(gameNumber)} leg` : `Game ${gameNumber}`;
}

/** Returns "Best of 7", or undefined for a single game. */
export function formatRoundLength({ gameCount }: RoundFormat): string | undefined {
  if (gameCount === 1) return undefined;
  return gameCount === 2 ? 'Aggregate' : `Best of ${gameCount}`;
}

/** A shootout decides a single game or a tie. In a series it decides only one of the games. */
function getShootoutScore(
  round: RoundFormat,
  { games }: PlayoffMatchup,
  { team }: PlayoffSide,
): number | undefined {
  const lastGame = games.filter(hasStarted).at(-1);
  return lastGame && round.gameCount <= 2
    ? findGameTeam(lastGame, team?.id)?.shootoutScore
    : undefined;
}

/** Returns "4–2", or "1–1 P" after penalties, with the score of side `firstIndex` first. */
export function formatResult(
  round: RoundFormat,
  matchup: PlayoffMatchup,
  firstIndex: number,
): string {
  const sides = firstIndex === 0 ? matchup.sides : [...matchup.sides].reverse();
  const result = sides.map(({ score }) => score ?? 0).join('–');
  const isShootout = getShootoutScore(round, matchup, matchup.sides[0]) !== undefined;
  return isShootout ? `${result} P` : result;
}

/** Returns "BOS leads 3–2", "Series tied 1–1" or "RMA win on penalties". Undefined before play. */
export function formatStanding(round: RoundFormat, matchup: PlayoffMatchup): string | undefined {
  const { sides, winnerId } = matchup;
  const [topScore, bottomScore] = sides.map(({ score }) => score);
  if (topScore === undefined || bottomScore === undefined || round.gameCount === 1)
    return undefined;

  const leader =
    sides.find(({ team }) => team?.id === winnerId) ?? sides[topScore > bottomScore ? 0 : 1];
  const name = leader.team?.abbreviation ?? '';
  const score = `${Math.max(topScore, bottomScore)}–${Math.min(topScore, bottomScore)}`;
  const isLevel = topScore === bottomScore;
  if (round.gameCount === 2) {
    if (isLevel) return winnerId ? `${name} win on penalties` : `${score} on aggregate`;
    return `${name} ${winnerId ? 'win' : 'lead'} ${score} on aggregate`;
  }
  return isLevel ? `Series tied ${score}` : `${name} ${winnerId ? 'wins' : 'leads'} ${score}`;
}

function getStatusFields(
  round: RoundFormat,
  matchup: PlayoffMatchup,
): Pick<BracketMatchup, 'game' | 'footnote'> {
  if (matchup.isBye) return { footnote: 'Advances' };
  if (matchup.games.length === 0) return { footnote: formatRoundLength(round) };
  if (round.gameCount === 1) return { game: matchup.games.at(-1) };

  const game = findCurrentGame(matchup);
  if (!game) return { footnote: formatStanding(round, matchup) };
  // The card's numbers are series wins or an aggregate, so a live score goes in its status line.
  const liveScores = matchup.sides.map(
    ({ team }) => `${team?.abbreviation} ${findGameTeam(game, team?.id)?.score}`,
  );
  return {
    game: { ...game, channel: undefined },
    footnote:
      game.status === 'live'
        ? liveScores.join(', ')
        : formatGameNumber(round, getGameNumber(matchup, game)),
  };
}

export function toMatchupCard(
  format: PlayoffFormat,
  matchup: PlayoffMatchup,
  followedTeamIds: readonly string[],
): BracketMatchup {
  const { id, sides, winnerId, nextMatchupId } = matchup;
  const round = getRoundFormat(format, matchup);
  const toCardSide = (side: PlayoffSide): BracketSide => ({
    team: side.team,
    placeholder: side.placeholder,
    seed: side.seed,
    score: side.score,
    shootoutScore: getShootoutScore(round, matchup, side),
    isLoser: side.team !== undefined && winnerId !== undefined && side.team.id !== winnerId,
    isStarred: side.team !== undefined && followedTeamIds.includes(side.team.id),
  });
  return {
    id,
    sides: [toCardSide(sides[0]), toCardSide(sides[1])],
    ...getStatusFields(round, matchup),
    isLive: findLiveGame(matchup) !== undefined,
    isTitleMatchup: round.id === 'final',
    nextMatchupId,
  };
}

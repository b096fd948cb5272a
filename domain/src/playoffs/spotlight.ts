import type { BracketSide, Champion } from '../brackets/bracket';
import { createRange } from '../collections/arrays';
import type { Game } from '../games/game';
import { hasStarted } from '../games/gameStatus';
import { findGameTeam } from '../games/gameTeams';
import { joinDetails } from '../text/formatText';
import {
  findCurrentGame,
  formatGameNumber,
  formatResult,
  formatRoundLength,
  formatStanding,
  getGameNumber,
  getRoundFormat,
  toMatchupCard,
} from './matchupCards';
import type { PlayoffFormat } from './playoffFormats';
import type { PlayoffMatchup, Playoffs } from './playoffs';

export interface SpotlightSide extends BracketSide {
  /** "No. 2 seed". */
  caption?: string;
}

export interface SpotlightGame {
  /** "Game 5". */
  label: string;
  /** Absent for a game that the provider does not list. */
  game?: Game;
  isIfNecessary: boolean;
}

/** One matchup on a slide of its own. */
export interface Spotlight {
  /** Their scores are the live game's while a series has one, and otherwise the matchup's. */
  sides: [SpotlightSide, SpotlightSide];
  /** Above the score: "Game 7", "Aggregate". */
  heading: string;
  /** Below the score: "BOS leads 3–2", or the venue of a single game. */
  summary?: string;
  /** The game whose status is shown. */
  game?: Game;
  /** Empty for a single game. */
  games: SpotlightGame[];
}

function getSpotlightGames(format: PlayoffFormat, matchup: PlayoffMatchup): SpotlightGame[] {
  const round = getRoundFormat(format, matchup);
  if (round.gameCount === 1) return [];
  const fewestWins = Math.min(...matchup.sides.map(({ score }) => score ?? 0));
  const certainGameCount = round.gameCount === 2 ? 2 : Math.ceil(round.gameCount / 2) + fewestWins;
  return createRange(round.gameCount).map((index) => ({
    label: formatGameNumber(round, index + 1),
    game: matchup.games.find((game) => getGameNumber(matchup, game) === index + 1),
    isIfNecessary: index >= certainGameCount,
  }));
}

export function createSpotlight(
  format: PlayoffFormat,
  matchup: PlayoffMatchup,
  followedTeamIds: readonly string[],
): Spotlight {
  const round = getRoundFormat(format, matchup);
  const card = toMatchupCard(format, matchup, followedTeamIds);
  const game = round.gameCount === 1 ? matchup.games.at(-1) : findCurrentGame(matchup);
  const seriesGame = game && round.gameCount > 2 && hasStarted(game) ? game : undefined;

  const getSide = (index: 0 | 1): SpotlightSide => {
    const { team, seed, seedLabel } = matchup.sides[index];
    return {
      ...card.sides[index],
      ...(seriesGame && { score: findGameTeam(seriesGame, team?.id)?.score }),
      caption: seedLabel ?? (seed === undefined ? undefined : `No. ${seed} seed`),
    };
  };
  return {
    sides: [getSide(0), getSide(1)],
    heading: seriesGame
      ? formatGameNumber(round, getGameNumber(matchup, seriesGame))
      : (formatRoundLength(round) ?? round.name),
    summary: round.gameCount === 1 ? game?.venue : formatStanding(round, matchup),
    game,
    games: getSpotlightGames(format, matchup),
  };
}

/** Returns undefined until the final is decided. */
export function getChampion(
  format: PlayoffFormat,
  { year, matchups }: Playoffs,
): Champion | undefined {
  const final = matchups.find(({ roundId }) => roundId === 'final');
  const champion = final?.sides.find(({ team }) => team && team.id === final.winnerId);
  if (!champion?.team) return undefined;

  const wonMatchups = matchups.filter(
    ({ winnerId, games }) => winnerId === final?.winnerId && games.length > 0,
  );
  const conferenceIndex = matchups.find(
    ({ winnerId }) => winnerId === final?.winnerId,
  )?.conferenceIndex;
  return {
    team: champion.team,
    title: `${year ?? ''} ${format.championTitle}`.trim(),
    detail: joinDetails(
      champion.seedLabel ?? (champion.seed !== undefined && `No. ${champion.seed} seed`),
      conferenceIndex !== undefined && format.conferences[conferenceIndex],
    ),
    wins: wonMatchups.flatMap((matchup) => {
      const round = getRoundFormat(format, matchup);
      const winnerIndex = matchup.sides[0].team?.id === matchup.winnerId ? 0 : 1;
      const { team: opponent, seed: opponentSeed } = matchup.sides[winnerIndex === 0 ? 1 : 0];
      const result = formatResult(round, matchup, winnerIndex);
      return opponent ? [{ roundLabel: round.name, opponent, opponentSeed, result }] : [];
    }),
  };
}

import { groupBy, isDefined, sumBy } from '../collections/arrays';
import type { Game, Team } from '../games/game';
import { compareByStart } from '../games/gameOrder';
import { getWinningSide, hasStarted } from '../games/gameStatus';
import { findGameTeam, getKnownTeams, toTeam } from '../games/gameTeams';
import type { RoundFormat } from './playoffFormats';
import type { PlayoffMatchup, PlayoffSide, PostseasonGame } from './playoffs';

/** The scheduled and played games of one matchup. */
export interface Series {
  /** The host of the first game comes first. One team only, while its opponent is undecided. */
  teams: Team[];
  games: Game[];
  conferenceIndex?: number;
}

export function getWinnerId(game: Game): string | undefined {
  const side = getWinningSide(game);
  return side && game[side].id;
}

/** Groups one round's games by their teams. A game with no known team belongs to no series. */
export function groupIntoSeries(roundGames: readonly PostseasonGame[]): Series[] {
  const sortedGames = [...roundGames].sort((first, second) =>
    compareByStart(first.game, second.game),
  );
  const gamesByTeams = groupBy(sortedGames, ({ game }) =>
    getKnownTeams(game)
      .map(({ id }) => id)
      .sort()
      .join(),
  );
  const candidates = [...gamesByTeams.values()]
    .map((games) => ({
      teams: games[0] ? getKnownTeams(games[0].game).map(toTeam) : [],
      games: games.map(({ game }) => game),
      conferenceIndex: games[0]?.conferenceIndex,
    }))
    .sort((first, second) => second.teams.length - first.teams.length);

  // The provider fills in an opponent game by game, so a team can be listed with and without one.
  const placedTeamIds = new Set<string>();
  return candidates.filter(({ teams }) => {
    if (teams.length === 0 || teams.some(({ id }) => placedTeamIds.has(id))) return false;
    for (const { id } of teams) placedTeamIds.add(id);
    return true;
  });
}

/** The provider's count also covers games that are missing from `games`. */
function countWins(games: Game[], teamId: string): number {
  const reportedCounts = games.map(({ series, home }) =>
    home.id === teamId ? series?.homeWins : series?.awayWins,
  );
  const wonGames = games.filter((game) => getWinnerId(game) === teamId);
  return Math.max(wonGames.length, ...reportedCounts.filter(isDefined));
}

function getAggregate(startedGames: Game[], teamId: string): number {
  const legs = startedGames.map((game) => findGameTeam(game, teamId)).filter(isDefined);
  const lacksFirstLeg = startedGames[0]?.leg === 2;
  return (lacksFirstLeg ? legs[0]?.aggregateScore : undefined) ?? sumBy(legs, (leg) => leg.score);
}

function getTieWinnerId(games: Game[]): string | undefined {
  const secondLeg = games.find((game) => game.leg === 2) ?? games[1];
  if (secondLeg?.status !== 'final') return undefined;
  const { home, away } = secondLeg;
  const margin =
    getAggregate(games, home.id) - getAggregate(games, away.id) ||
    (home.shootoutScore ?? 0) - (away.shootoutScore ?? 0);
  if (margin === 0) return getWinnerId(secondLeg);
  return margin > 0 ? home.id : away.id;
}

/** Returns the scores and the winner of `games`, without the games that are no longer needed. */
export function scoreSeries(
  { gameCount }: RoundFormat,
  sides: PlayoffMatchup['sides'],
  games: Game[],
): Pick<PlayoffMatchup, 'sides' | 'games' | 'winnerId'> {
  const startedGames = games.filter(hasStarted);
  const isSeries = gameCount > 2;
  const addScore = (side: PlayoffSide): PlayoffSide => {
    if (!side.team) return side;
    const score = isSeries
      ? countWins(games, side.team.id)
      : getAggregate(startedGames, side.team.id);
    return startedGames.length > 0 || score > 0 ? { ...side, score } : side;
  };
  const scoredSides: PlayoffMatchup['sides'] = [addScore(sides[0]), addScore(sides[1])];

  let winnerId = startedGames.map(getWinnerId).find(isDefined);
  if (gameCount === 2) winnerId = getTieWinnerId(startedGames);
  if (isSeries) winnerId = scoredSides.find(({ score = 0 }) => score > gameCount / 2)?.team?.id;

  // A postponed game is listed again under its new date.
  const remainingGames = games.filter((game) => game.status !== 'postponed');
  const pendingGames = remainingGames.length > 0 ? remainingGames : games;
  return { sides: scoredSides, games: winnerId ? startedGames : pendingGames, winnerId };
}

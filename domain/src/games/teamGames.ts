import { type FollowedTeam, getSharedCompetitions } from '../account/follows';
import { isDefined } from '../collections/arrays';
import { memoizeByIdentity } from '../collections/memoize';
import { type FeedDataByKey, type FeedKey, getFeedData } from '../feeds/feedKey';
import type { TeamLeagueId } from '../leagues/leagues';
import type { Game } from './game';
import { type GameDay, isCurrentGame, isFutureGame } from './gameDay';
import { type GameList, getScheduleKey, getScoreboardKey } from './gameFeeds';
import { compareByStart } from './gameOrder';

export interface SourcedGame {
  game: Game;
  feedKey: FeedKey<GameList>;
}

export type LeagueTeam = FollowedTeam & { league: TeamLeagueId };

/** Returns the scoreboards that can list the team, then its schedule: the freshest source first. */
export function getTeamFeedKeys({ league, teamId }: LeagueTeam): FeedKey<GameList>[] {
  return [...getSharedCompetitions(league).map(getScoreboardKey), getScheduleKey(league, teamId)];
}

const indexByTeamId = memoizeByIdentity(({ games }: GameList) => {
  const gamesByTeamId = new Map<string, Game[]>();
  for (const game of games) {
    for (const { id } of [game.home, game.away])
      gamesByTeamId.set(id, [...(gamesByTeamId.get(id) ?? []), game]);
  }
  return gamesByTeamId;
});

/** Returns every loaded game of `team` once, in start order. */
export function getTeamGames(team: LeagueTeam, feeds: FeedDataByKey): SourcedGame[] {
  const teamGames: SourcedGame[] = [];
  for (const feedKey of getTeamFeedKeys(team)) {
    const gameList = getFeedData(feeds, feedKey);
    for (const game of (gameList && indexByTeamId(gameList).get(team.teamId)) ?? []) {
      if (!teamGames.some((known) => known.game.id === game.id)) teamGames.push({ game, feedKey });
    }
  }
  return teamGames.sort((a, b) => compareByStart(a.game, b.game));
}

/**
 * Chooses what a followed team shows: its live game; otherwise its latest final that is still
 * current and its game today; otherwise its next game. Both games of a doubleheader show, and a
 * postponed game shows on its original day.
 */
export function selectTeamGames(teamGames: SourcedGame[], day: GameDay): SourcedGame[] {
  const currentGames = teamGames.filter(({ game }) => isCurrentGame(game, day));
  const withStatus = (status: Game['status']): SourcedGame[] =>
    currentGames.filter(({ game }) => game.status === status);

  const [liveGame] = withStatus('live');
  const mainGames = liveGame
    ? [liveGame]
    : [withStatus('final').at(-1), withStatus('scheduled')[0]].filter(isDefined);
  const hasDoubleheader = mainGames.some(({ game }) => game.doubleheaderNumber);
  const selectedGames = currentGames.filter(
    (sourced) =>
      mainGames.includes(sourced) ||
      sourced.game.status === 'postponed' ||
      (hasDoubleheader && sourced.game.doubleheaderNumber),
  );
  if (selectedGames.length > 0) return selectedGames;
  return [teamGames.find(({ game }) => isFutureGame(game, day))].filter(isDefined);
}

import { type Follow, getFollowedTeamIds } from '../account/follows';
import type { Game, Side } from '../games/game';
import type { Slide } from '../slides/buildSlides';
import { HOUR_MS } from '../time/durations';

/** A game of the owner's teams, with the slide that shows it. */
export interface FollowedGame {
  game: Game;
  followedSides: Side[];
  slide: Slide;
}

const SIDES: Side[] = ['away', 'home'];
/** Past this age a "live" game is stale data on a display that has lost its connection. */
const MAX_GAME_DURATION_MS = 8 * HOUR_MS;

function getSlideGames(
  slide: Slide,
  follows: readonly Follow[],
): { game: Game; teamIds: string[] }[] {
  if (slide.kind === 'games')
    return [{ game: slide.game, teamIds: getFollowedTeamIds(follows, slide.game.league) }];
  if (slide.kind === 'bracket' && slide.view === 'picks') {
    return slide.rows
      .flat()
      .flatMap(({ teamId, path }) =>
        path.flatMap(({ game }) => (game ? [{ game, teamIds: [teamId] }] : [])),
      );
  }
  if (slide.kind === 'worldCup' && slide.content.view === 'team') {
    const { team, matches } = slide.content.campaign;
    return matches.map(({ game }) => ({ game, teamIds: [team.id] }));
  }
  return [];
}

export function getGameKey({ league, id }: Game): string {
  return `${league}/${id}`;
}

/**
 * Returns each game of a followed team, tournament pick or World Cup team once, with the first slide
 * that shows it. Reading slides means that a kind hidden on a display never interrupts that display.
 */
export function getFollowedGames(
  slides: readonly Slide[],
  follows: readonly Follow[],
): FollowedGame[] {
  const gamesByKey = new Map<string, FollowedGame>();
  for (const slide of slides) {
    for (const { game, teamIds } of getSlideGames(slide, follows)) {
      const known = gamesByKey.get(getGameKey(game)) ?? { game, slide, followedSides: [] };
      const followedSides = SIDES.filter(
        (side) => known.followedSides.includes(side) || teamIds.includes(game[side].id),
      );
      gamesByKey.set(getGameKey(game), { ...known, followedSides });
    }
  }
  return [...gamesByKey.values()];
}

export function isGameLive({ game }: FollowedGame, nowMs: number): boolean {
  return game.status === 'live' && nowMs - Date.parse(game.startUtc) < MAX_GAME_DURATION_MS;
}

/** The short break between the quarters of a half is not an intermission; hockey's between periods is. */
function isInIntermission({ league, statusDetail }: Game): boolean {
  return (
    statusDetail === 'halftime' ||
    statusDetail === 'stopped' ||
    (statusDetail === 'endOfPeriod' && league === 'nhl')
  );
}

/** Returns the slides that "Stay on my live game" keeps to; none during halftime and intermissions. */
export function getPrioritySlideIds(
  followedGames: readonly FollowedGame[],
  nowMs: number,
): string[] {
  return followedGames
    .filter((followed) => isGameLive(followed, nowMs) && !isInIntermission(followed.game))
    .map(({ slide }) => slide.id);
}

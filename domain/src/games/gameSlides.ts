import { getFollowedTeams } from '../account/follows';
import { isTeamLeagueId, LEAGUES } from '../leagues/leagues';
import type { FeedKeyContext, SlideBase, SlideSource } from '../slides/slideSource';
import type { Game } from './game';
import { getGameDay } from './gameDay';
import { compareByRank, compareByStatus } from './gameOrder';
import { formatGameContext, formatMatchup } from './gameText';
import { applyOddsSetting } from './odds';
import {
  getTeamFeedKeys,
  getTeamGames,
  type LeagueTeam,
  selectTeamGames,
  type SourcedGame,
} from './teamGames';

/** A final game, told from the side of the followed team. */
export interface TeamResult {
  teamId: string;
  game: Game;
}

export interface GameSlide extends SlideBase<'games'> {
  game: Game;
  /** The followed team's latest final, beside a game that has not started. */
  lastResult?: TeamResult;
}

function getLeagueTeams({ content }: FeedKeyContext): LeagueTeam[] {
  return getFollowedTeams(content.follows).filter((team): team is LeagueTeam =>
    isTeamLeagueId(team.league),
  );
}

function createSlide({ game, feedKey }: SourcedGame, hideOdds: boolean): GameSlide {
  return {
    id: `game/${game.league}/${game.id}`,
    kind: 'games',
    title: LEAGUES[game.league].name,
    subtitle: formatGameContext(game),
    label: formatMatchup(game),
    isLive: game.status === 'live',
    feedKeys: [feedKey],
    game: applyOddsSetting(game, hideOdds),
  };
}

/** Orders slides by status, and the college games among them by AP rank within their indexes. */
function sortSlides(slides: GameSlide[]): GameSlide[] {
  const isCollege = (slide: GameSlide): boolean => LEAGUES[slide.game.league].isCollege;
  const collegeSlides = slides.filter(isCollege).sort((a, b) => compareByRank(a.game, b.game));
  return slides
    .sort((a, b) => compareByStatus(a.game, b.game))
    .map((slide) => (isCollege(slide) && collegeSlides.shift()) || slide);
}

export const gameSlideSource: SlideSource<GameSlide> = {
  getFeedKeys: (context) => getLeagueTeams(context).flatMap(getTeamFeedKeys),

  buildSlides: (context) => {
    const { content, feeds, nowMs } = context;
    const day = getGameDay(nowMs, content.profile.timeZone);
    const slidesById = new Map<string, GameSlide>();
    for (const team of getLeagueTeams(context)) {
      const teamGames = getTeamGames(team, feeds);
      const lastGame = teamGames.filter(({ game }) => game.status === 'final').at(-1)?.game;
      for (const sourcedGame of selectTeamGames(teamGames, day)) {
        const slide = createSlide(sourcedGame, content.rotation.hideOdds);
        if (lastGame && slide.game.status === 'scheduled') {
          slide.lastResult = { teamId: team.teamId, game: lastGame };
        }
        // Two followed teams in one game give one slide.
        if (!slidesById.has(slide.id)) slidesById.set(slide.id, slide);
      }
    }
    return sortSlides([...slidesById.values()]);
  },
};

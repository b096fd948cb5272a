import { type Follow, getFollowedLeagues, getFollowedTeamIds } from '../account/follows';
import { memoizeByIdentity } from '../collections/memoize';
import { getFeedData } from '../feeds/feedKey';
import type { SlideBase, SlideSource } from '../slides/slideSource';
import { isPlayoffLeagueId, PLAYOFF_FORMATS, type PlayoffLeagueId } from './playoffFormats';
import { getPlayoffsKey, type Playoffs } from './playoffs';
import { createPlayoffViews, type PlayoffContent } from './playoffViews';

export interface PlayoffsSlide extends SlideBase<'playoffs'> {
  content: PlayoffContent;
}

function createSlides(
  league: PlayoffLeagueId,
  playoffs: Playoffs,
  follows: readonly Follow[],
): PlayoffsSlide[] {
  const format = PLAYOFF_FORMATS[league];
  return createPlayoffViews(format, playoffs, getFollowedTeamIds(follows, league)).map(
    ({ name, ...view }) => ({
      ...view,
      id: `playoffs/${league}/${name}`,
      kind: 'playoffs',
      title: format.title,
      feedKeys: [getPlayoffsKey(league)],
    }),
  );
}

/** A league's slides change only with the owner's follows or with its own feed. */
const getFollowedPlayoffs = memoizeByIdentity((follows: readonly Follow[]) =>
  getFollowedLeagues(follows)
    .filter(isPlayoffLeagueId)
    .map((league) => ({
      key: getPlayoffsKey(league),
      getSlides: memoizeByIdentity((playoffs: Playoffs) => createSlides(league, playoffs, follows)),
    })),
);

export const playoffsSlideSource: SlideSource<PlayoffsSlide> = {
  getFeedKeys: ({ content }) => getFollowedPlayoffs(content.follows).map(({ key }) => key),
  buildSlides: ({ content, feeds }) =>
    getFollowedPlayoffs(content.follows).flatMap(({ key, getSlides }) => {
      const playoffs = getFeedData(feeds, key);
      return playoffs ? getSlides(playoffs) : [];
    }),
};

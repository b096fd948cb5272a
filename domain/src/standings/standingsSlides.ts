import type { AccountContent } from '../account/accountContent';
import { getFollowedLeagues, getFollowedTeamIds } from '../account/follows';
import { type FeedKey, getFeedData } from '../feeds/feedKey';
import { getRankingsKey, type Poll } from '../games/gameFeeds';
import { isTeamLeagueId, LEAGUES, type TeamLeagueId } from '../leagues/leagues';
import type { SlideLayout } from '../slides/layout';
import {
  getPageFields,
  type SlideBase,
  type SlideContext,
  type SlideSource,
} from '../slides/slideSource';
import { formatPageLabel, joinDetails } from '../text/formatText';
import { isCollegeLeagueId, selectConferences } from './collegeConferences';
import {
  createCollegeView,
  createConferenceViews,
  createGroupsView,
  createLeagueWideView,
} from './leagueViews';
import { paginateView, type TablePage } from './paginateView';
import { getApRanks, getPollView, isPollCurrent } from './pollView';
import { hasSeasonStarted } from './records';
import { getStandingsKey, type Standings } from './standings';
import { getGrouping, isWildCardShown, STANDINGS_FORMATS } from './standingsFormats';
import type { TableView } from './table';
import { createWildCardViews } from './wildCardViews';

export interface StandingsSlide extends SlideBase<'standings'> {
  tablePage: TablePage;
  followedTeamIds: string[];
  /** By team id. */
  apRanks?: Record<string, number>;
}

function createViews(
  league: TeamLeagueId,
  standings: Standings,
  content: AccountContent,
): TableView[] {
  if (isCollegeLeagueId(league)) {
    const { conferences } = selectConferences(league, standings, content);
    return conferences.map((conference) => createCollegeView(league, conference));
  }
  if (STANDINGS_FORMATS[league].isSeededLeagueWide) {
    return [
      createLeagueWideView(league, standings),
      createGroupsView(league, standings.groups, 'Conferences'),
    ];
  }
  const hasDivisions = standings.groups.some((group) => group.conference);
  const grouping = (hasDivisions && getGrouping(league, content.rotation)) || 'conference';
  return [
    ...(grouping === 'division' ? [] : createConferenceViews(league, standings)),
    ...(grouping === 'conference' ? [] : [createGroupsView(league, standings.groups, 'Divisions')]),
    ...(isWildCardShown(league, content.rotation) ? createWildCardViews(league, standings) : []),
  ];
}

/** Views change only with the owner's settings or the standings, not with each live score. */
const viewCache = new WeakMap<Standings, { content: AccountContent; views: TableView[] }>();

function getViews(
  league: TeamLeagueId,
  standings: Standings,
  content: AccountContent,
): TableView[] {
  const cached = viewCache.get(standings);
  if (cached?.content.rotation === content.rotation && cached.content.follows === content.follows) {
    return cached.views;
  }
  const views = createViews(league, standings, content);
  viewCache.set(standings, { content, views });
  return views;
}

type SharedFields = Pick<StandingsSlide, 'title' | 'feedKeys' | 'followedTeamIds' | 'apRanks'>;

function createViewSlides(
  league: TeamLeagueId,
  view: TableView,
  layout: SlideLayout,
  fields: SharedFields,
  getSubtitle: (pageName: string) => string,
): StandingsSlide[] {
  return paginateView(view, layout).map((tablePage, index, { length }) => {
    const isContinued = tablePage.name === view.name;
    return {
      ...getPageFields(`standings/${league}/${view.id}`, index, length),
      ...fields,
      kind: 'standings',
      subtitle: joinDetails(
        getSubtitle(tablePage.name),
        isContinued && formatPageLabel(index, length),
      ),
      tablePage,
    };
  });
}

function getCurrentPoll(league: TeamLeagueId, { feeds, nowMs }: SlideContext): Poll | undefined {
  const poll = isCollegeLeagueId(league) ? getFeedData(feeds, getRankingsKey(league)) : undefined;
  return poll && isPollCurrent(poll, nowMs) ? poll : undefined;
}

function buildPollSlides(league: TeamLeagueId, context: SlideContext): StandingsSlide[] {
  const poll = getCurrentPoll(league, context);
  if (!poll || !isCollegeLeagueId(league)) return [];
  const fields = {
    title: 'AP Top 25',
    feedKeys: [getRankingsKey(league)],
    followedTeamIds: getFollowedTeamIds(context.content.follows, league),
  };
  return createViewSlides(league, getPollView(poll), context.layout, fields, (pageName) =>
    joinDetails(LEAGUES[league].name, pageName),
  );
}

function buildTableSlides(league: TeamLeagueId, context: SlideContext): StandingsSlide[] {
  const { content, feeds, layout } = context;
  const standings = getFeedData(feeds, getStandingsKey(league));
  if (!standings || !hasSeasonStarted(standings)) return [];

  const poll = getCurrentPoll(league, context);
  const { name, shortName } = LEAGUES[league];
  const fields = {
    title: name === shortName ? `${name} Standings` : name,
    feedKeys: [getStandingsKey(league)],
    followedTeamIds: getFollowedTeamIds(content.follows, league),
    apRanks: poll && getApRanks(poll),
  };
  return getViews(league, standings, content).flatMap((view) =>
    createViewSlides(league, view, layout, fields, (pageName) =>
      joinDetails(pageName !== name && pageName, standings.seasonLabel),
    ),
  );
}

function getLeagues({ follows }: AccountContent): TeamLeagueId[] {
  return getFollowedLeagues(follows).filter(isTeamLeagueId);
}

export const standingsSlideSource: SlideSource<StandingsSlide> = {
  getFeedKeys: ({ content }) =>
    getLeagues(content).flatMap((league): FeedKey[] =>
      isCollegeLeagueId(league)
        ? [getStandingsKey(league), getRankingsKey(league)]
        : [getStandingsKey(league)],
    ),
  buildSlides: (context) =>
    getLeagues(context.content).flatMap((league) => [
      ...buildPollSlides(league, context),
      ...buildTableSlides(league, context),
    ]),
};

import { type Follow, getFollowedLeagues, getFollowedTeamIds } from '../account/follows';
import type { BracketColumn, BracketMatchup, Champion } from '../brackets/bracket';
import { splitEvenly } from '../collections/arrays';
import { type FeedKey, getFeedData } from '../feeds/feedKey';
import { getGameDate } from '../games/gameStatus';
import { getKnownTeams } from '../games/gameTeams';
import type { Spotlight } from '../playoffs/spotlight';
import type { SlideLayout } from '../slides/layout';
import { getPageFields, type SlideBase, type SlideSource } from '../slides/slideSource';
import { paginateView, type TablePage } from '../standings/paginateView';
import { getStandingsKey, type Standings } from '../standings/standings';
import { joinDetails } from '../text/formatText';
import {
  type CalendarDate,
  EASTERN_TIME_ZONE,
  formatCalendarDate,
  getCalendarDate,
} from '../time/zonedTime';
import { getGroupsView } from './groupsView';
import {
  type BracketSection,
  createMatchCard,
  getClosingSection,
  getCurrentStage,
  getOpeningSections,
} from './knockoutViews';
import { getMatches, getTeamsById } from './matches';
import { getTeamCampaign, getWorldCupChampion, type TeamCampaign } from './teamCampaign';
import { STAGE_NAMES, WORLD_CUP_KEY, type WorldCup, type WorldCupMatch } from './worldCup';

export type WorldCupContent =
  | { view: 'matches'; matchups: BracketMatchup[] }
  | { view: 'spotlight'; spotlight: Spotlight }
  | { view: 'groups'; tablePage: TablePage; followedTeamIds: string[] }
  | { view: 'bracket'; columns: BracketColumn[] }
  | { view: 'team'; campaign: TeamCampaign }
  | { view: 'champion'; champion: Champion };

export interface WorldCupSlide extends SlideBase<'worldCup'> {
  content: WorldCupContent;
}

type View = Pick<WorldCupSlide, 'subtitle' | 'isLive' | 'content'>;

interface Inputs {
  worldCup: WorldCup;
  standings: Standings | undefined;
  follows: readonly Follow[];
  layout: SlideLayout;
  /** US Eastern, as the provider lists match days. */
  today: CalendarDate;
}

const GROUPS_KEY = getStandingsKey('world-cup');
const MAX_MATCHES_PER_SLIDE = 8;
/** On a day with no more matches than this, each has a slide of its own. */
const MAX_SPOTLIGHT_COUNT = 2;

function isTournamentFollowed(follows: readonly Follow[]): boolean {
  return getFollowedLeagues(follows).includes('world-cup');
}

/** The provider switches its tables to a new edition on a schedule of its own. */
function getEditionStandings({ worldCup, standings }: Inputs): Standings | undefined {
  return standings && (standings.season ?? worldCup.year) === worldCup.year ? standings : undefined;
}

function createTeamViews(inputs: Inputs, teamIds: string[]): View[] {
  const { worldCup } = inputs;
  return teamIds
    .flatMap((teamId) => getTeamsById(worldCup).get(teamId) ?? [])
    .map((team) => {
      const campaign = getTeamCampaign(worldCup, team, getEditionStandings(inputs));
      const isLive = campaign.matches.some(({ game }) => game.status === 'live');
      return { subtitle: team.name, isLive, content: { view: 'team', campaign } };
    });
}

function createSpotlightView({ game, stage, groupName }: WorldCupMatch, teamIds: string[]): View {
  const { sides, isLive } = createMatchCard(game, teamIds);
  const heading = groupName ?? STAGE_NAMES[stage];
  return {
    subtitle: STAGE_NAMES[stage],
    isLive,
    content: {
      view: 'spotlight',
      spotlight: { sides, heading, summary: game.venue, game, games: [] },
    },
  };
}

/** Shows today's matches, or else the next match day's. A match that runs past midnight stays. */
function createMatchDayViews({ worldCup, today }: Inputs, teamIds: string[]): View[] {
  const matches = getMatches(worldCup).map((match) => ({
    ...match,
    date: getGameDate(match.game, EASTERN_TIME_ZONE),
  }));
  const date = matches.find((match) => match.date >= today || match.game.status === 'live')?.date;
  const dayMatches = matches.filter((match) => match.date === date || match.game.status === 'live');
  if (dayMatches.length <= MAX_SPOTLIGHT_COUNT) {
    return dayMatches
      .filter(({ game }) => getKnownTeams(game).length === 2)
      .map((match) => createSpotlightView(match, teamIds));
  }
  return splitEvenly(dayMatches, MAX_MATCHES_PER_SLIDE).map((pageMatches) => ({
    subtitle:
      date === today
        ? "Today's matches"
        : `Matches of ${formatCalendarDate(date ?? today, 'dddd, MMMM D')}`,
    isLive: pageMatches.some(({ game }) => game.status === 'live'),
    content: {
      view: 'matches',
      matchups: pageMatches.map(({ game, stage, groupName }) => ({
        ...createMatchCard(game, teamIds),
        footnote: groupName ?? STAGE_NAMES[stage],
      })),
    },
  }));
}

function createGroupViews(inputs: Inputs, followedTeamIds: string[]): View[] {
  const standings = getEditionStandings(inputs);
  if (!standings) return [];
  return paginateView(getGroupsView(standings, inputs.worldCup), inputs.layout).map((tablePage) => {
    const letters = tablePage.grid.flat().map(({ title = '' }) => title.replace('Group ', ''));
    return {
      subtitle: letters.length > 1 ? `Groups ${letters[0]} to ${letters.at(-1)}` : 'Groups',
      content: { view: 'groups', tablePage, followedTeamIds },
    };
  });
}

function createThirdPlaceViews({ worldCup }: Inputs, teamIds: string[]): View[] {
  return worldCup.otherMatches
    .filter(({ stage }) => stage === 'thirdPlace')
    .map((match) => createSpotlightView(match, teamIds));
}

function toBracketView({ name, columns }: BracketSection): View {
  return {
    subtitle: joinDetails(name, columns.find(({ isCurrent }) => isCurrent)?.label),
    isLive: columns.some(({ matchups }) => matchups.some(({ isLive }) => isLive)),
    content: { view: 'bracket', columns },
  };
}

/** Returns lists of pages by name. The stage in play has its own, and earlier ones share one. */
function createTournamentViews(inputs: Inputs, teamIds: string[]): Record<string, View[]> {
  const { worldCup, layout } = inputs;
  const groups = createGroupViews(inputs, teamIds);
  const opening = getOpeningSections(worldCup, layout.shape, teamIds).map(toBracketView);
  const closing = [toBracketView(getClosingSection(worldCup, teamIds))];

  const champion = getWorldCupChampion(worldCup);
  if (champion) {
    const championView: View = { subtitle: 'Champions', content: { view: 'champion', champion } };
    return {
      results: [
        championView,
        ...closing,
        ...createThirdPlaceViews(inputs, teamIds),
        ...opening,
        ...groups,
      ],
    };
  }
  const matches = createMatchDayViews(inputs, teamIds);
  const isGroupStage = worldCup.otherMatches.some(
    ({ stage, game }) =>
      stage === 'group' && (game.status === 'scheduled' || game.status === 'live'),
  );
  if (isGroupStage) return { matches, groups };
  const isOpeningStage = getCurrentStage(worldCup)?.startsWith('roundOf');
  return isOpeningStage
    ? { matches, opening, groups }
    : { matches, closing, earlier: [...opening, ...groups] };
}

function createSlides(inputs: Inputs): WorldCupSlide[] {
  const teamIds = getFollowedTeamIds(inputs.follows, 'world-cup');
  const viewsByName = {
    teams: createTeamViews(inputs, teamIds),
    ...(isTournamentFollowed(inputs.follows) && createTournamentViews(inputs, teamIds)),
  };
  return Object.entries(viewsByName).flatMap(([name, views]) =>
    views.map((view, index) => ({
      ...view,
      ...getPageFields(`world-cup/${name}`, index, views.length),
      kind: 'worldCup' as const,
      title: `World Cup ${inputs.worldCup.year}`,
      feedKeys: [view.content.view === 'groups' ? GROUPS_KEY : WORLD_CUP_KEY],
    })),
  );
}

/** Most rebuilds of the rotation change none of the inputs. */
const slideCache = new WeakMap<WorldCup, { inputs: Inputs; slides: WorldCupSlide[] }>();

function getSlides(inputs: Inputs): WorldCupSlide[] {
  const cached = slideCache.get(inputs.worldCup);
  const names = Object.keys(inputs) as (keyof Inputs)[];
  if (cached && names.every((name) => cached.inputs[name] === inputs[name])) return cached.slides;
  const slides = createSlides(inputs);
  slideCache.set(inputs.worldCup, { inputs, slides });
  return slides;
}

export const worldCupSlideSource: SlideSource<WorldCupSlide> = {
  getFeedKeys: ({ content: { follows } }): FeedKey[] =>
    isTournamentFollowed(follows) || getFollowedTeamIds(follows, 'world-cup').length > 0
      ? [WORLD_CUP_KEY, GROUPS_KEY]
      : [],
  buildSlides: ({ content: { follows }, feeds, layout, nowMs }) => {
    const worldCup = getFeedData(feeds, WORLD_CUP_KEY);
    if (!worldCup) return [];
    const today = getCalendarDate(nowMs, EASTERN_TIME_ZONE);
    return getSlides({
      worldCup,
      standings: getFeedData(feeds, GROUPS_KEY),
      follows,
      layout,
      today,
    });
  },
};

import { type Follow, getFollowedLeagues } from '../account/follows';
import { type FeedKey, getFeedData } from '../feeds/feedKey';
import { getTeamsKey } from '../games/gameFeeds';
import type { FeedKeyContext, SlideContext, SlideSource } from '../slides/slideSource';
import { EASTERN_TIME_ZONE, getCalendarDate, getYear } from '../time/zonedTime';
import { isTournamentCurrent } from './calendar';
import { buildChampionSlides, buildFinalFourSlides } from './finalFourSlides';
import { buildOpeningRoundSlides } from './openingRoundSlides';
import { getPicks } from './picks';
import { buildPicksSlides } from './picksSlides';
import { summarizePick } from './pickSummary';
import { buildRegionSlides } from './regionSlides';
import { ROUNDS } from './rounds';
import type { TournamentSlide } from './slideTypes';
import { TOURNAMENT_KEY } from './tournament';
import { indexTournament, type TournamentIndex } from './tournamentIndex';

export type { TournamentSlide };

/** Supplies the badge of a pick that is not in the field. */
const ALL_TEAMS_KEY = getTeamsKey('ncaab');

function isFollowingTournament(follows: readonly Follow[], year: number): boolean {
  return getFollowedLeagues(follows).includes('ncaab') || getPicks(follows, year).length > 0;
}

/** Returns the regions that have a team in their bracket, until every region has a winner. */
function getRegionsInPlay(index: TournamentIndex): string[] {
  const { regions } = index.tournament;
  const isWon = (region: string): boolean =>
    index.getSlots(ROUNDS.eliteEight, region)[0]?.winnerId !== undefined;
  const hasTeam = (region: string): boolean =>
    index.getSlots(ROUNDS.first, region).some(({ teamIds }) => teamIds.some(Boolean));
  return regions.every(isWon) ? [] : regions.filter(hasTeam);
}

function buildSlides({ content, feeds, nowMs, layout }: SlideContext): TournamentSlide[] {
  const tournament = getFeedData(feeds, TOURNAMENT_KEY);
  if (!tournament || !isTournamentCurrent(tournament, nowMs)) return [];
  if (!isFollowingTournament(content.follows, tournament.year)) return [];

  const index = indexTournament(tournament);
  const picks = getPicks(content.follows, tournament.year);
  const allTeams = getFeedData(feeds, ALL_TEAMS_KEY)?.teams;
  const context = { index, pickedTeamIds: new Set(picks.map(({ teamId }) => teamId)) };
  return [
    ...buildChampionSlides(context),
    ...buildOpeningRoundSlides(context, layout),
    ...getRegionsInPlay(index).flatMap((region) => buildRegionSlides(region, context, layout)),
    ...buildFinalFourSlides(context, layout),
    ...buildPicksSlides(
      picks.map((pick) => summarizePick(pick, index, allTeams)),
      layout,
    ),
  ];
}

function getFeedKeys({ content, feeds, nowMs }: FeedKeyContext): FeedKey[] {
  const year = getYear(getCalendarDate(nowMs, EASTERN_TIME_ZONE));
  if (!isFollowingTournament(content.follows, year)) return [];
  const tournament = getFeedData(feeds, TOURNAMENT_KEY);
  if (!tournament || !isTournamentCurrent(tournament, nowMs)) return [TOURNAMENT_KEY];
  const index = indexTournament(tournament);
  const isEveryPickInField = getPicks(content.follows, year).every(({ teamId }) =>
    index.getTeam(teamId),
  );
  return isEveryPickInField ? [TOURNAMENT_KEY] : [TOURNAMENT_KEY, ALL_TEAMS_KEY];
}

export const tournamentSlideSource: SlideSource<TournamentSlide> = { getFeedKeys, buildSlides };

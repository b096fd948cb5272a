import { type Follow, getFollowedLeagues } from '../account/follows';
import { getFeedData } from '../feeds/feedKey';
import type { SlideContext, SlideSource } from '../slides/slideSource';
import { EASTERN_TIME_ZONE, getCalendarDate } from '../time/zonedTime';
import { getYear, isTournamentCurrent } from './calendar';
import { buildChampionSlides, buildFinalFourSlides } from './finalFourSlides';
import { buildOpeningRoundSlides } from './openingRoundSlides';
import { getPicks } from './picks';
import { buildPicksSlides } from './picksSlides';
import { buildRegionSlides } from './regionSlides';
import { ROUNDS } from './rounds';
import type { TournamentSlide } from './slideTypes';
import { TOURNAMENT_KEY } from './tournament';
import { indexTournament, type TournamentIndex } from './tournamentIndex';

export type { TournamentSlide };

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
  const context = { index, pickedTeamIds: new Set(picks.map(({ teamId }) => teamId)) };
  return [
    ...buildChampionSlides(context),
    ...buildOpeningRoundSlides(context),
    ...getRegionsInPlay(index).flatMap((region) => buildRegionSlides(region, context, layout)),
    ...buildFinalFourSlides(context, layout),
    ...buildPicksSlides(picks, index, layout),
  ];
}

export const tournamentSlideSource: SlideSource<TournamentSlide> = {
  getFeedKeys: ({ content, nowMs }) => {
    const year = getYear(getCalendarDate(nowMs, EASTERN_TIME_ZONE));
    return isFollowingTournament(content.follows, year) ? [TOURNAMENT_KEY] : [];
  },
  buildSlides,
};

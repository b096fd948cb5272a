import type { FeedKey } from '../feeds/feedKey';
import { type F1Slide, f1SlideSource } from '../f1/f1Slides';
import { type GameSlide, gameSlideSource } from '../games/gameSlides';
import { type GolfSlide, golfSlideSource } from '../golf/golfSlides';
import { type LotterySlide, lotterySlideSource } from '../lottery/lotterySlides';
import { type MarketsSlide, marketsSlideSource } from '../markets/marketsSlides';
import { type MessageSlide, messageSlideSource } from '../messages/messageSlides';
import { type PlayoffsSlide, playoffsSlideSource } from '../playoffs/playoffsSlides';
import { type ScoreboardSlide, scoreboardSlideSource } from '../scoreboards/scoreboardSlides';
import { type StandingsSlide, standingsSlideSource } from '../standings/standingsSlides';
import { type TournamentSlide, tournamentSlideSource } from '../tournament/tournamentSlides';
import { type WeatherSlide, weatherSlideSource } from '../weather/weatherSlides';
import { type WorldCupSlide, worldCupSlideSource } from '../worldCup/worldCupSlides';
import type { SlideKind } from './slideKinds';
import type { FeedKeyContext, SlideContext, SlideSource } from './slideSource';

export type Slide =
  | GameSlide
  | ScoreboardSlide
  | TournamentSlide
  | GolfSlide
  | StandingsSlide
  | PlayoffsSlide
  | WorldCupSlide
  | F1Slide
  | WeatherSlide
  | MarketsSlide
  | LotterySlide
  | MessageSlide;

const SLIDE_SOURCES: Record<SlideKind, SlideSource<Slide>> = {
  games: gameSlideSource,
  scoreboards: scoreboardSlideSource,
  bracket: tournamentSlideSource,
  golf: golfSlideSource,
  standings: standingsSlideSource,
  playoffs: playoffsSlideSource,
  worldCup: worldCupSlideSource,
  f1: f1SlideSource,
  weather: weatherSlideSource,
  markets: marketsSlideSource,
  lottery: lotterySlideSource,
  messages: messageSlideSource,
};

/** Collects from each kind in the owner's order. A kind that throws is logged and skipped. */
function collectFromSources<Item>(
  kinds: readonly SlideKind[],
  collect: (source: SlideSource<Slide>) => Item[],
): Item[] {
  return kinds.flatMap((kind) => {
    try {
      return collect(SLIDE_SOURCES[kind]);
    } catch (error) {
      console.error(`Slide source "${kind}" failed`, error);
      return [];
    }
  });
}

export function getFeedKeys(context: FeedKeyContext): FeedKey[] {
  return [
    ...new Set(
      collectFromSources(context.content.rotation.order, (source) => source.getFeedKeys(context)),
    ),
  ];
}

export function buildSlides(context: SlideContext): Slide[] {
  return collectFromSources(context.content.rotation.order, (source) =>
    source.buildSlides(context),
  );
}

import type { SlideBase, SlideSource } from '../slides/slideSource';

export type TournamentSlide = SlideBase<'bracket'>;

export const tournamentSlideSource: SlideSource<TournamentSlide> = {
  getFeedKeys: () => [],
  buildSlides: () => [],
};

import type { SlideBase, SlideSource } from '../slides/slideSource';

export type F1Slide = SlideBase<'f1'>;

export const f1SlideSource: SlideSource<F1Slide> = { getFeedKeys: () => [], buildSlides: () => [] };

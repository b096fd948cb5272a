import type { Slide } from '../slides/buildSlides';
import { joinDetails } from '../text/formatText';
import { type DisplayReport, MAX_REPORTED_SLIDE_COUNT } from './remote';

const MAX_LABEL_LENGTH = 80;

function getSlideLabel({ label, title, subtitle }: Slide): string {
  // Splitting by code point keeps an emoji whole.
  return [...(label ?? joinDetails(title, subtitle)).replace(/\s+/g, ' ')]
    .slice(0, MAX_LABEL_LENGTH)
    .join('');
}

export function createDisplayReport(
  slides: readonly Slide[],
  current: Slide | undefined,
  isPaused: boolean,
): DisplayReport {
  // Later pages are left out of the owner's list, which a long table would otherwise fill.
  const listedSlides = slides.filter(
    (slide) => !slide.page?.index || slide.page.count <= 3 || slide === current,
  );
  return {
    slideId: current?.id ?? null,
    isPaused,
    slides: listedSlides
      .slice(0, MAX_REPORTED_SLIDE_COUNT)
      .map((slide) => ({ id: slide.id, kind: slide.kind, label: getSlideLabel(slide) })),
  };
}

import { MAX_PAGES_PER_CYCLE } from '../rotation/cyclePages';
import type { Slide } from '../slides/buildSlides';
import { joinDetails, truncateText } from '../text/formatText';
import { type DisplayReport, MAX_REPORTED_SLIDE_COUNT } from './remote';

const MAX_LABEL_LENGTH = 80;

function getSlideLabel({ label, title, subtitle }: Slide): string {
  return truncateText(
    (label ?? joinDetails(title, subtitle)).replace(/\s+/g, ' '),
    MAX_LABEL_LENGTH,
  );
}

export function createDisplayReport(
  slides: readonly Slide[],
  current: Slide | undefined,
  isPaused: boolean,
): DisplayReport {
  // Later pages are left out of the owner's list, which a long table would otherwise fill.
  const listedSlides = slides.filter(
    (slide) => !slide.page?.index || slide.page.count <= MAX_PAGES_PER_CYCLE || slide === current,
  );
  return {
    slideId: current?.id ?? null,
    isPaused,
    slides: listedSlides
      .slice(0, MAX_REPORTED_SLIDE_COUNT)
      .map((slide) => ({ id: slide.id, kind: slide.kind, label: getSlideLabel(slide) })),
  };
}

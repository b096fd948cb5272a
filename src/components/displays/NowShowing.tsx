import type { Device } from '@rafters/domain/account/devices';
import { createMessageSlide } from '@rafters/domain/messages/messageSlides';
import type { DisplayReport } from '@rafters/domain/remote/remote';
import type { Slide } from '@rafters/domain/slides/buildSlides';
import { TV_LAYOUT } from '@rafters/domain/slides/layout';
import { type ReactElement, useMemo } from 'react';

import { SlidePreview } from '@/components/display/SlidePreview';
import { SlideStage } from '@/components/display/SlideStage';
import { useSlides } from '@/hooks/display/useSlides';

/** Stands in for a slide that this phone does not have, such as a page of a portrait display. */
function createTitleSlide(text: string, title: string): Slide {
  return { ...createMessageSlide({ id: `title/${text}`, text, theme: 'dark' }), title };
}

/** Draws the slide that `device` reports, from this phone's own copy of the feeds. */
export function NowShowing({
  device,
  report,
}: {
  device: Device;
  report: DisplayReport | null;
}): ReactElement {
  const { slides } = useSlides(TV_LAYOUT, device);
  const label =
    report?.slides.find(({ id }) => id === report.slideId)?.label ??
    (report ? 'No slide right now' : 'Connecting…');
  const titleSlide = useMemo(() => createTitleSlide(label, device.name), [label, device.name]);
  return (
    <SlidePreview label={`Now showing: ${label}`}>
      <SlideStage
        slide={slides.find(({ id }) => id === report?.slideId) ?? titleSlide}
        isPaused={report?.isPaused ?? false}
      />
    </SlidePreview>
  );
}

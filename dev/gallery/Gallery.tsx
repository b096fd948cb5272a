import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';

import { DisplayStatusContext } from '@/components/display/StatusBadges';
import { SlideClockContext, SlideLayoutContext } from '@/components/slides/shared/slideEnvironment';
import { SlideView } from '@/components/slides/SlideView';
import { FONT_SOURCES } from '@/constants/fonts';

import type { GalleryFrame, GalleryReport } from './galleryApi';
import { inspectLayout } from './inspectLayout';

interface GalleryRequest {
  frame: GalleryFrame;
  startMs: number;
  resolve: (report: GalleryReport) => void;
}

/** Renders one slide at a time for screenshots, the layout check and the benchmark. */
export function Gallery(): ReactElement | null {
  const [hasFonts] = useFonts(FONT_SOURCES);
  const [request, setRequest] = useState<GalleryRequest>();

  useEffect(() => {
    if (!hasFonts) return;
    window.showSlide = (frame) =>
      new Promise((resolve) => setRequest({ frame, startMs: performance.now(), resolve }));
  }, [hasFonts]);

  useLayoutEffect(() => {
    if (!request) return;
    // Reading a size forces layout, which is part of the mount time.
    document.body.getBoundingClientRect();
    const mountMs = performance.now() - request.startMs;
    requestAnimationFrame(() =>
      request.resolve({ ...inspectLayout(request.frame.layout), mountMs }),
    );
  }, [request]);

  if (!request) return null;
  const { slide, layout, clock, status } = request.frame;
  return (
    <SlideLayoutContext key={request.startMs} value={layout}>
      <SlideClockContext value={clock}>
        <DisplayStatusContext value={status}>
          <SlideView slide={slide} />
        </DisplayStatusContext>
      </SlideClockContext>
    </SlideLayoutContext>
  );
}

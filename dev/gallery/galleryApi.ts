import type { Slide } from '@rafters/domain/slides/buildSlides';
import type { SlideLayout } from '@rafters/domain/slides/layout';
import type { Clock } from '@rafters/domain/time/formatTime';

export const GALLERY_PATH = '/gallery';

export interface GalleryFrame {
  slide: Slide;
  layout: SlideLayout;
  clock: Clock;
  status: { isPaused?: boolean; isDelayed?: boolean; isOffline?: boolean };
}

export interface GalleryReport {
  /** Overflow, clipping, overlap and text under the minimum size. */
  faults: string[];
  /** Texts that end in an ellipsis. */
  truncatedTexts: string[];
  mountMs: number;
}

declare global {
  interface Window {
    /** Defined by the gallery page once its fonts have loaded. */
    showSlide?: (frame: GalleryFrame) => Promise<GalleryReport>;
  }
}

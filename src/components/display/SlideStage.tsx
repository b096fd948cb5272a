import type { Slide } from '@rafters/domain/slides/buildSlides';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';

import { SlideView } from '@/components/slides/SlideView';
import { useIsDelayed } from '@/hooks/display/useIsDelayed';
import { selectIsOffline, useConnectionStore } from '@/store/connectionStore';

import { FADE_DURATION_MS, FadeIn } from './FadeIn';
import { SlideErrorBoundary } from './SlideErrorBoundary';
import { DisplayStatusContext } from './StatusBadges';

interface SlideStageProps {
  slide: Slide;
  isPaused: boolean;
  onError?: (slide: Slide) => void;
}

const MemoizedSlideView = memo(SlideView);

function SlideWithStatus({ slide, isPaused, onError }: SlideStageProps): ReactElement {
  const isDelayed = useIsDelayed(slide.feedKeys);
  const isOffline = useConnectionStore(selectIsOffline);
  const status = useMemo(
    () => ({ isPaused, isDelayed, isOffline }),
    [isPaused, isDelayed, isOffline],
  );
  return (
    <SlideErrorBoundary slide={slide} onError={onError}>
      <DisplayStatusContext value={status}>
        <MemoizedSlideView slide={slide} />
      </DisplayStatusContext>
    </SlideErrorBoundary>
  );
}

/** Shows `slide`, cross-fading from the previous one when its id changes. */
export function SlideStage({ slide, ...props }: SlideStageProps): ReactElement {
  const [layers, setLayers] = useState<{ current: Slide; outgoing?: Slide }>({ current: slide });
  if (layers.current !== slide) {
    setLayers({
      current: slide,
      outgoing: layers.current.id === slide.id ? layers.outgoing : layers.current,
    });
  }

  const { current, outgoing } = layers;
  useEffect(() => {
    if (!outgoing) return;
    const timer = setTimeout(
      () => setLayers((previous) => ({ current: previous.current })),
      FADE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [outgoing]);

  // The layers are keyed by slide id, so the outgoing one stays mounted under the new one.
  return (
    <>
      {outgoing && (
        <FadeIn key={outgoing.id} isInstant aria-hidden>
          <SlideWithStatus slide={outgoing} isPaused={props.isPaused} />
        </FadeIn>
      )}
      <FadeIn key={current.id} isInstant={!outgoing} testID={`slide:${current.id}`}>
        <SlideWithStatus slide={current} {...props} />
      </FadeIn>
    </>
  );
}

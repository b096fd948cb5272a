import {
  EMPTY_DELAY_BUFFER,
  type FeedVersions,
  getNextReleaseAt,
  updateDelayBuffer,
} from '@rafters/domain/gameDay/streamDelay';
import { SECOND_MS } from '@rafters/domain/time/durations';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { getServerNowMs, subscribeToClock } from '@/services/serverClock';
import { useFeedStore } from '@/store/feeds/feedStore';

/** Returns the loaded feeds as they were `delaySeconds` ago. */
export function useDelayedFeeds(delaySeconds: number): FeedVersions {
  const delayMs = delaySeconds * SECOND_MS;
  const [bufferStore] = useState(() =>
    createStore(() =>
      updateDelayBuffer(EMPTY_DELAY_BUFFER, useFeedStore.getState(), delayMs, getServerNowMs()),
    ),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateBuffer(): void {
      clearTimeout(timer);
      const nowMs = getServerNowMs();
      const buffer = updateDelayBuffer(
        bufferStore.getState(),
        useFeedStore.getState(),
        delayMs,
        nowMs,
      );
      bufferStore.setState(buffer);
      if (buffer.pending.length > 0)
        timer = setTimeout(updateBuffer, getNextReleaseAt(buffer, delayMs) - nowMs);
    }
    updateBuffer();
    const stopFunctions = [useFeedStore.subscribe(updateBuffer), subscribeToClock(updateBuffer)];
    return () => {
      clearTimeout(timer);
      for (const stop of stopFunctions) stop();
    };
  }, [bufferStore, delayMs]);

  return useStore(bufferStore, (buffer) => buffer.visible);
}

import { getStaleAt } from '@rafters/domain/feeds/cadence';
import type { FeedUpdate, GetFeedsResponse } from '@rafters/domain/feeds/feedApi';
import { applyPatch } from 'fast-json-patch';

import { type FeedState, setFeed, setMetadata, setProblem } from './feedStore';

function applyUpdate(
  state: FeedState,
  { key, data, patch, ...metadata }: FeedUpdate,
  isVerified: boolean,
): FeedState {
  if (data === undefined && !patch) return setMetadata(state, key, metadata);

  const previous = state.metadata[key];
  const isContinuous =
    isVerified &&
    previous !== undefined &&
    metadata.fetchedAt < getStaleAt({ ...metadata, fetchedAt: previous.fetchedAt });
  const nextData = patch ? applyPatch(state.data[key], patch, true, false).newDocument : data;
  return setFeed(state, key, metadata, nextData, isContinuous);
}

/** Returns `state` with the server's replies applied. Throws when a patch does not fit its base. */
export function applyFeedReplies(
  state: FeedState,
  replies: GetFeedsResponse['feeds'],
  isVerified: (key: string) => boolean,
): FeedState {
  return replies.reduce(
    (nextState, reply) =>
      'error' in reply
        ? setProblem(nextState, reply.key, reply.error)
        : applyUpdate(nextState, reply, isVerified(reply.key)),
    state,
  );
}

import type { GetFeedsResponse } from '@rafters/domain/feeds/feedApi';
import { applyPatch } from 'fast-json-patch';

import { type FeedState, setFeed, setProblem } from './feedStore';

/** Returns `state` with the server's replies applied. Throws when a patch does not fit its base. */
export function applyFeedReplies(state: FeedState, replies: GetFeedsResponse['feeds']): FeedState {
  return replies.reduce((nextState, reply) => {
    if ('error' in reply) return setProblem(nextState, reply.key, reply.error);
    const { key, data, patch, ...metadata } = reply;
    if (metadata.etag === nextState.metadata[key]?.etag && data === undefined)
      return setFeed(nextState, key, metadata, undefined);
    return setFeed(
      nextState,
      key,
      metadata,
      patch ? applyPatch(nextState.data[key], patch, true, false).newDocument : data,
    );
  }, state);
}

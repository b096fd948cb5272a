import type { FeedErrorCode, FeedMetadata } from '@rafters/domain/feeds/feedApi';
import type { FeedDataByKey } from '@rafters/domain/feeds/feedKey';
import { create } from 'zustand';

export type FeedProblem = FeedErrorCode | 'unreachable';

export interface FeedState {
  /** Keeps its identity until some feed's content changes, so that a poll alone renders nothing. */
  data: FeedDataByKey;
  metadata: Readonly<Record<string, FeedMetadata>>;
  /** The outcome of each key's last request, where it failed. */
  problems: Readonly<Record<string, FeedProblem>>;
}

export const EMPTY_FEED_STATE: FeedState = { data: {}, metadata: {}, problems: {} };

export const useFeedStore = create<FeedState>(() => EMPTY_FEED_STATE);

function omitKeys<Value>(
  record: Readonly<Record<string, Value>>,
  keys: readonly string[],
): Readonly<Record<string, Value>> {
  if (!keys.some((key) => key in record)) return record;
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}

/** `data` is undefined when the content is unchanged. */
export function setFeed(
  state: FeedState,
  key: string,
  metadata: FeedMetadata,
  data: unknown,
): FeedState {
  return {
    data: data === undefined ? state.data : { ...state.data, [key]: data },
    metadata: { ...state.metadata, [key]: metadata },
    problems: omitKeys(state.problems, [key]),
  };
}

export function setProblem(state: FeedState, key: string, problem: FeedProblem): FeedState {
  return state.problems[key] === problem
    ? state
    : { ...state, problems: { ...state.problems, [key]: problem } };
}

export function clearProblems(state: FeedState, keys: readonly string[]): FeedState {
  return { ...state, problems: omitKeys(state.problems, keys) };
}

export function removeFeeds(state: FeedState, keys: readonly string[]): FeedState {
  return {
    data: omitKeys(state.data, keys),
    metadata: omitKeys(state.metadata, keys),
    problems: omitKeys(state.problems, keys),
  };
}

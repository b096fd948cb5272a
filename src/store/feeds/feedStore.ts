import type { FeedErrorCode, FeedMetadata } from '@rafters/domain/feeds/feedApi';
import type { FeedVersions } from '@rafters/domain/gameDay/streamDelay';
import { create } from 'zustand';

export type FeedProblem = FeedErrorCode | 'unreachable';

/** `data` keeps its identity until some feed's content changes, so a poll alone renders nothing. */
export interface FeedState extends FeedVersions {
  metadata: Readonly<Record<string, FeedMetadata>>;
  /** The outcome of each key's last request, where it failed. */
  problems: Readonly<Record<string, FeedProblem>>;
}

export const EMPTY_FEED_STATE: FeedState = { data: {}, arrivals: {}, metadata: {}, problems: {} };

export const useFeedStore = create<FeedState>(() => EMPTY_FEED_STATE);

function omitKeys<Value>(
  record: Readonly<Record<string, Value>>,
  keys: readonly string[],
): Readonly<Record<string, Value>> {
  if (!keys.some((key) => key in record)) return record;
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}

export function setMetadata(state: FeedState, key: string, metadata: FeedMetadata): FeedState {
  return {
    ...state,
    metadata: { ...state.metadata, [key]: metadata },
    problems: omitKeys(state.problems, [key]),
  };
}

export function setFeed(
  state: FeedState,
  key: string,
  metadata: FeedMetadata,
  data: unknown,
  isContinuous = false,
): FeedState {
  return {
    ...setMetadata(state, key, metadata),
    data: { ...state.data, [key]: data },
    arrivals: { ...state.arrivals, [key]: { fetchedAt: metadata.fetchedAt, isContinuous } },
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
    arrivals: omitKeys(state.arrivals, keys),
    metadata: omitKeys(state.metadata, keys),
    problems: omitKeys(state.problems, keys),
  };
}

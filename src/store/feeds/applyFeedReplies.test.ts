import { applyFeedReplies } from './applyFeedReplies';
import { EMPTY_FEED_STATE } from './feedStore';

const KEY = 'scoreboard/nfl';
const UPDATE = { key: KEY, fetchedAt: 0, refreshAt: 15_000, cadenceSeconds: 15, etag: 'one' };
const isVerified = () => true;
const LOADED_STATE = applyFeedReplies(
  EMPTY_FEED_STATE,
  [{ ...UPDATE, data: { score: 7 } }],
  isVerified,
);

test('a reply without data keeps the identity of the data and renews its age', () => {
  const state = applyFeedReplies(LOADED_STATE, [{ ...UPDATE, fetchedAt: 15_000 }], isVerified);

  expect(state.data).toBe(LOADED_STATE.data);
  expect(state.metadata[KEY]?.fetchedAt).toBe(15_000);
});

test('a patch yields new data and leaves the previous version intact', () => {
  const state = applyFeedReplies(
    LOADED_STATE,
    [{ ...UPDATE, etag: 'two', patch: [{ op: 'replace', path: '/score', value: 14 }] }],
    isVerified,
  );

  expect([LOADED_STATE.data[KEY], state.data[KEY]]).toEqual([{ score: 7 }, { score: 14 }]);
});

test('an error keeps the last data', () => {
  const state = applyFeedReplies(
    LOADED_STATE,
    [{ key: KEY, error: 'unavailable', refreshAt: 0 }],
    isVerified,
  );

  expect(state).toMatchObject({ data: LOADED_STATE.data, problems: { [KEY]: 'unavailable' } });
});

test('data that follows a gap of three cadences is not continuous', () => {
  const state = applyFeedReplies(
    LOADED_STATE,
    [{ ...UPDATE, fetchedAt: 45_000, etag: 'two', data: { score: 14 } }],
    isVerified,
  );

  expect(state.arrivals[KEY]?.isContinuous).toBe(false);
});

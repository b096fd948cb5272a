import type { FeedUpdate } from '@rafters/domain/feeds/feedApi';
import { applyPatch } from 'fast-json-patch';

import { FeedCache, LEASE_DURATION_MS, LOOKUP_TIMEOUT_MS } from './cache/feedCache';
import { MAX_FEED_BYTES } from './cache/feedRecords';
import { createMemoryFeedStore } from './cache/memoryFeedStore';
import { deriveFeed, type FeedDefinition, type FeedResult } from './feedDefinition';
import { FeedError } from './feedError';
import { getFeeds } from './getFeeds';

const CADENCE_MS = 15_000;

function createResult(score: number): FeedResult<unknown> {
  return { data: { score, padding: 'a'.repeat(200) }, cadenceSeconds: CADENCE_MS / 1000 };
}

/** `score/*` feeds come from `load`. Every instance shares one store. */
function createServer() {
  const load = jest.fn(() => Promise.resolve(createResult(1)));
  const store = createMemoryFeedStore();
  const definitions: FeedDefinition[] = [
    { keyPattern: /^score\/\w$/, load },
    { keyPattern: /^internal$/, isInternal: true, load },
    { keyPattern: /^unconfigured$/, load: async ({ getProvider }) => getProvider('f1') && load() },
    {
      keyPattern: /^derived$/,
      load: async ({ readFeed }) => deriveFeed('derived', [await readFeed('internal')]),
    },
  ];
  const createInstance = () => {
    const getNowMs = () => Date.now();
    const options = {
      cache: new FeedCache({ store, definitions, providers: {}, getNowMs }),
      getNowMs,
    };
    const getFeed = async (key = 'score/a', etag?: string, acceptsPatch = true) =>
      (await getFeeds({ feeds: [{ key, etag }], acceptsPatch }, options)).feeds[0] as FeedUpdate;
    return { options, getFeed };
  };
  const hangNextLoad = () => load.mockReturnValueOnce(new Promise(() => undefined));
  return { load, hangNextLoad, createInstance, ...createInstance() };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterEach(() => jest.useRealTimers());

describe('caching', () => {
  test('asks the provider once for each cadence', async () => {
    const { getFeed, load } = createServer();

    for (const nowMs of [0, CADENCE_MS - 1, CADENCE_MS]) {
      jest.setSystemTime(nowMs);
      await getFeed();
    }

    expect(load).toHaveBeenCalledTimes(2);
  });

  test("refreshes at the feed's own instant when that precedes the cadence", async () => {
    const { getFeed, load } = createServer();
    load.mockResolvedValue({ ...createResult(1), refreshAt: 4000 });

    expect(await getFeed()).toMatchObject({ refreshAt: 4000 });
  });

  test('omits unchanged data, and reports when it was last fetched', async () => {
    const { getFeed } = createServer();
    const { etag } = await getFeed();
    jest.setSystemTime(CADENCE_MS);

    expect(await getFeed('score/a', etag)).toEqual({
      key: 'score/a',
      etag,
      fetchedAt: CADENCE_MS,
      refreshAt: 2 * CADENCE_MS,
      cadenceSeconds: 15,
    });
  });

  test('reports a derived feed as old as its source', async () => {
    const { getFeed, load } = createServer();
    await getFeed('derived');
    load.mockRejectedValue(new Error('HTTP 500'));
    jest.setSystemTime(4 * CADENCE_MS);

    expect(await getFeed('derived')).toMatchObject({ data: 'derived', fetchedAt: 0 });
  });
});

describe('patches', () => {
  async function createChangedFeed() {
    const { getFeed, load } = createServer();
    const previous = await getFeed();
    load.mockResolvedValue(createResult(2));
    jest.setSystemTime(CADENCE_MS);
    return { getFeed, previous };
  }

  test('turn the previous version into the current one', async () => {
    const { getFeed, previous } = await createChangedFeed();

    const { data, patch } = await getFeed('score/a', previous.etag);

    expect(data).toBeUndefined();
    expect(applyPatch(previous.data, patch!).newDocument).toEqual(createResult(2).data);
  });

  test('are not sent to the holder of another version', async () => {
    const { getFeed } = await createChangedFeed();

    expect(await getFeed('score/a', 'other')).toMatchObject({ data: { score: 2 } });
  });

  test('are not sent to a caller that does not accept them', async () => {
    const { getFeed, previous } = await createChangedFeed();

    expect(await getFeed('score/a', previous.etag, false)).toMatchObject({ data: { score: 2 } });
  });
});

describe('failures', () => {
  test.each([
    ['unknown', 'invalid-key'],
    ['internal', 'invalid-key'],
    ['unconfigured', 'not-configured'],
  ])('the key %s gives %s without a request', async (key, error) => {
    const { getFeed, load } = createServer();

    expect(await getFeed(key)).toMatchObject({ error });
    expect(load).not.toHaveBeenCalled();
  });

  test('an oversized result keeps the last good value', async () => {
    const { getFeed, load } = createServer();
    await getFeed();
    load.mockResolvedValue({ data: 'a'.repeat(MAX_FEED_BYTES), cadenceSeconds: 15 });
    jest.setSystemTime(CADENCE_MS);

    expect(await getFeed()).toMatchObject({ data: { score: 1 }, fetchedAt: 0 });
  });

  test('the delay between attempts doubles up to 45 s', async () => {
    const { getFeed, load } = createServer();
    load.mockRejectedValue(new Error('HTTP 429'));

    const delays = [];
    for (let attemptCount = 0; attemptCount < 7; attemptCount += 1) {
      const { refreshAt } = await getFeed();
      await getFeed();
      delays.push((refreshAt - Date.now()) / 1000);
      jest.setSystemTime(refreshAt);
    }

    expect(delays).toEqual([2, 4, 8, 16, 32, 45, 45]);
    expect(load).toHaveBeenCalledTimes(7);
  });

  test('a key that the provider does not know is not asked for again for ten minutes', async () => {
    const { getFeed, load } = createServer();
    load.mockRejectedValue(new FeedError('not-found', 'Unknown'));

    expect(await getFeed()).toMatchObject({ error: 'not-found', refreshAt: 600_000 });
  });

  test('a load that hangs does not hold back the other keys of its request', async () => {
    const { options, hangNextLoad } = createServer();
    hangNextLoad();

    const response = getFeeds({ feeds: [{ key: 'score/a' }, { key: 'score/b' }] }, options);
    await jest.advanceTimersByTimeAsync(LOOKUP_TIMEOUT_MS);

    expect((await response).feeds).toMatchObject([
      { error: 'unavailable' },
      { data: { score: 1 } },
    ]);
  });

  test('uncached keys past the quota are refused without a request', async () => {
    const { options, getFeed, load } = createServer();
    await getFeed('score/c');
    const feeds = ['score/a', 'score/b', 'score/c'].map((key) => ({ key }));

    const response = await getFeeds(
      { feeds },
      { ...options, reserveMisses: () => Promise.resolve(1) },
    );

    expect(response.feeds).toMatchObject([{ data: {} }, { error: 'rate-limited' }, { data: {} }]);
    expect(load).toHaveBeenCalledTimes(2);
  });
});

describe('the lease', () => {
  async function createServerWithHungHolder() {
    const server = createServer();
    await server.getFeed();
    jest.setSystemTime(CADENCE_MS);
    server.hangNextLoad();
    void server.getFeed();
    await jest.advanceTimersByTimeAsync(0);
    server.load.mockResolvedValue(createResult(2));
    return server;
  }

  test('gives many callers on many instances one provider request', async () => {
    const { createInstance, load } = createServer();
    const instances = Array.from({ length: 5 }, createInstance);

    const feeds = await Promise.all(
      instances.flatMap(({ getFeed }) => Array.from({ length: 200 }, () => getFeed())),
    );

    expect(feeds.every((feed) => feed.data !== undefined)).toBe(true);
    expect(load).toHaveBeenCalledTimes(1);
  });

  test('gives other instances the last value, and a prompt retry, during a refresh', async () => {
    const { createInstance } = await createServerWithHungHolder();

    expect(await createInstance().getFeed()).toMatchObject({
      data: { score: 1 },
      refreshAt: CADENCE_MS + 500,
    });
  });

  test('passes to another instance when its holder dies', async () => {
    const { createInstance } = await createServerWithHungHolder();
    jest.setSystemTime(CADENCE_MS + LEASE_DURATION_MS);

    expect(await createInstance().getFeed()).toMatchObject({ data: { score: 2 } });
  });

  test('is taken again by an instance whose own refresh never ended', async () => {
    const { getFeed } = await createServerWithHungHolder();
    await jest.advanceTimersByTimeAsync(LEASE_DURATION_MS);

    expect(await getFeed()).toMatchObject({ data: { score: 2 } });
  });
});

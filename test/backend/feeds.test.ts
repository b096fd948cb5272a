import { FeedCache, LEASE_DURATION_MS } from '@rafters/functions/feeds/cache/feedCache';
import { createLoadedRecord, MAX_FEED_BYTES } from '@rafters/functions/feeds/cache/feedRecords';
import { EMPTY_FEED_RECORD } from '@rafters/functions/feeds/cache/feedStore';
import {
  createFirestoreFeedStore,
  getFeedReference,
} from '@rafters/functions/feeds/cache/firestoreFeedStore';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { callFunction } from '../../dev/harness/emulatorClient';
import { resetServerState } from '../../dev/harness/publishFeed';
import { createDisplay, createOwner, setRemainingQuota } from './support/sessions';

beforeEach(resetServerState);

describe('getFeeds', () => {
  test('gives a display the valid keys of a request that also has an invalid one', async () => {
    const display = await createDisplay(await createOwner());
    const request = { feeds: [{ key: 'weather/02108' }, { key: 'scoreboard/xfl' }] };

    expect((await callFunction('getFeeds', request, display.idToken)).feeds).toMatchObject([
      { key: 'weather/02108', data: { place: 'Boston, MA' } },
      { key: 'scoreboard/xfl', error: 'invalid-key' },
    ]);
  });

  test('limits the uncached feeds of an account, and still serves cached ones', async () => {
    const { uid, idToken } = await createOwner();
    await setRemainingQuota('uncachedFeeds', uid, 1);
    const request = { feeds: [{ key: 'teams/nfl' }, { key: 'teams/nba' }] };
    const expected = [{ etag: expect.any(String) }, { error: 'rate-limited' }];

    expect((await callFunction('getFeeds', request, idToken)).feeds).toMatchObject(expected);
    expect((await callFunction('getFeeds', request, idToken)).feeds).toMatchObject(expected);
  });
});

describe('the Firestore store', () => {
  const store = createFirestoreFeedStore(getFirestore());
  const createRecord = (data: unknown, previous = EMPTY_FEED_RECORD) =>
    createLoadedRecord(previous, { data, cadenceSeconds: 15 }, 0);
  const acquireLease = async () => (await store.read('test/a')).acquireLease(LEASE_DURATION_MS);

  test('lets many instances make one provider request for each refresh', async () => {
    let nowMs = 0;
    const load = jest.fn(() => Promise.resolve({ data: { nowMs }, cadenceSeconds: 15 }));
    const definitions = [{ keyPattern: /^test\/a$/, load }];
    const instances = Array.from(
      { length: 8 },
      () => new FeedCache({ store, definitions, providers: {}, getNowMs: () => nowMs }),
    );

    for (nowMs of [0, 15_000, 30_000]) {
      await Promise.all(instances.map((cache) => cache.readFeed('test/a')));
    }

    expect(load).toHaveBeenCalledTimes(3);
  });

  test('discards the result of a holder whose lease was taken over', async () => {
    const expiredLease = await acquireLease();
    await (
      await store.read('test/a')
    )
      .acquireLease(2 * LEASE_DURATION_MS)
      .then((lease) => lease!.release(createRecord('newer')));

    await expiredLease!.release(createRecord('older'));

    expect((await store.read('test/a')).record?.value?.json).toBe('"newer"');
  });

  test('holds a feed of the maximum size together with the largest patch', async () => {
    const length = MAX_FEED_BYTES / 2 - 100;
    const unchanged = 'a'.repeat(length + 150);
    const previous = createRecord([unchanged, 'b'.repeat(length)]);
    const record = createRecord([unchanged, 'c'.repeat(length)], previous);

    await (await acquireLease())!.release(record);

    expect((await store.read('test/a')).record?.value?.patch?.baseEtag).toBe(previous.value?.etag);
  });

  test('gives each feed an expiry for the TTL policy', async () => {
    await (await acquireLease())!.release(createRecord('a'));

    const snapshot = await getFeedReference(getFirestore(), 'test/a').get();
    expect(snapshot.get('expiresAt')).toBeInstanceOf(Timestamp);
  });
});

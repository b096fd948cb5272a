import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { z } from 'zod';

import { FeedCache } from '../feeds/cache/feedCache';
import { createMemoryFeedStore } from '../feeds/cache/memoryFeedStore';
import { createHttpClient, type HttpClient } from './httpClient';
import { parseRecords } from './parseRecords';

const MAX_BYTES = 1000;
const gameSchema = z.object({ id: z.string(), score: z.number() });

const sendGames =
  (...games: object[]): RequestListener =>
  (_request, response) =>
    response.end(JSON.stringify(games));

const FAULTS: Record<string, RequestListener> = {
  'no response': () => undefined,
  'a body that stalls': (_request, response) => response.write('[{"id":'),
  'a dropped connection': (request) => request.socket.destroy(),
  'HTTP 429 with a text body': (_request, response) => response.writeHead(429).end('Slow down'),
  'HTTP 500 with an empty list': (_request, response) => response.writeHead(500).end('[]'),
  'an HTML page': (_request, response) => response.end('<html>Maintenance</html>'),
  'truncated JSON': (_request, response) => response.end('[{"id":"a","sco'),
  'an empty body': (_request, response) => response.end(),
  'an oversized body': sendGames({ id: 'a'.repeat(MAX_BYTES), score: 9 }),
  'only malformed records': sendGames({ id: 'a', score: 'nine' }),
};

let respond: RequestListener;
let client: HttpClient;
const server = createServer((request, response) => respond(request, response));

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}/base/`;
  client = createHttpClient({
    origin,
    userAgent: 'Test/1.0',
    timeoutMs: 1000,
    maxBytes: MAX_BYTES,
  });
});
afterAll(() => server.close().closeAllConnections());

/** Returns a function that reads a feed of the loopback provider at `nowMs`. */
function createFeedReader() {
  let currentMs = 0;
  const load = async () => {
    const records = z.array(z.unknown()).parse(await client.getJson('/games'));
    return { data: parseRecords(gameSchema, records, 'game'), cadenceSeconds: 15 };
  };
  const cache = new FeedCache({
    store: createMemoryFeedStore(),
    definitions: [{ keyPattern: /^games$/, load }],
    providers: {},
    getNowMs: () => currentMs,
  });
  return (nowMs: number, listener: RequestListener) => {
    currentMs = nowMs;
    respond = listener;
    return cache.readFeed('games');
  };
}

test.each(Object.entries(FAULTS))(
  'after %s, the feed keeps its last value and age until the provider recovers',
  async (_description, fault) => {
    const readFeed = createFeedReader();
    await readFeed(0, sendGames({ id: 'a', score: 1 }));

    const duringFault = await readFeed(15_000, fault);
    const afterFault = await readFeed(duringFault.refreshAt, sendGames({ id: 'a', score: 2 }));

    expect(duringFault).toMatchObject({ data: [{ score: 1 }], fetchedAt: 0 });
    expect(afterFault).toMatchObject({ data: [{ score: 2 }], fetchedAt: 17_000 });
  },
);

test('an HTTP error with nothing cached is a failure, not an empty list', async () => {
  await expect(createFeedReader()(0, FAULTS['HTTP 500 with an empty list']!)).rejects.toMatchObject(
    {
      code: 'unavailable',
    },
  );
});

test('a record with a missing field is dropped, and the others are kept', async () => {
  const { data } = await createFeedReader()(0, sendGames({ id: 'a' }, { id: 'b', score: 3 }));

  expect(data).toEqual([{ id: 'b', score: 3 }]);
});

test('a request carries the base path, the encoded query and the user agent', async () => {
  respond = (request, response) =>
    response.end(JSON.stringify([request.url, request.headers['user-agent']]));

  expect(await client.getJson('/games', { team: 'A&M' })).toEqual([
    '/base/games?team=A%26M',
    'Test/1.0',
  ]);
});

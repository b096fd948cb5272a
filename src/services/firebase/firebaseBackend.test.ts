import { createFirebaseBackend } from './firebaseBackend';

const backend = createFirebaseBackend('http://127.0.0.1/functions', () => Promise.resolve('token'));

function mockReply(json: () => Promise<unknown>) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce({ json } as Response);
}

test('posts the request as data with the ID token, and returns the result', async () => {
  const fetchMock = mockReply(() => Promise.resolve({ result: { zip: '02108', place: 'Boston' } }));

  expect(await backend.call('addZip', { zip: '02108' })).toEqual({ zip: '02108', place: 'Boston' });
  expect(fetchMock.mock.lastCall).toMatchObject([
    'http://127.0.0.1/functions/addZip',
    { body: '{"data":{"zip":"02108"}}', headers: { authorization: 'Bearer token' } },
  ]);
});

test('a refusal rejects with its reason', async () => {
  mockReply(() => Promise.resolve({ error: { details: { reason: 'duplicate' } } }));

  await expect(backend.call('addZip', { zip: '02108' })).rejects.toMatchObject({
    reason: 'duplicate',
  });
});

test.each([
  ['an internal error', () => Promise.resolve({ error: { status: 'INTERNAL' } })],
  ["a captive portal's HTML", () => Promise.reject(new SyntaxError('Unexpected token <'))],
])('%s counts as unreachable', async (_description, json) => {
  mockReply(json);

  await expect(backend.call('addZip', { zip: '02108' })).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secureStorage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: (key: string) => Promise.resolve(mockKeychain.get(key) ?? null),
  deleteItemAsync: (key: string) => Promise.resolve(mockKeychain.delete(key)),
  setItemAsync: jest.fn((key: string, value: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}"`);
    // A keychain stores UTF-8, which cannot hold half of a surrogate pair.
    const bytes = Buffer.from(value);
    if (bytes.length > 2048) throw new Error(`Value of ${bytes.length} bytes is too large`);
    return Promise.resolve(mockKeychain.set(key, bytes.toString()));
  }),
}));

const KEY = 'firebase:authUser:key:[DEFAULT]';
const LONG_VALUE = `x${'🏀'.repeat(2000)}`;

beforeEach(() => mockKeychain.clear());

test("stores a long value under Firebase's key", async () => {
  await secureStorage.setItem(KEY, LONG_VALUE);
  expect(await secureStorage.getItem(KEY)).toBe(LONG_VALUE);
});

test('an interrupted write leaves the previous value', async () => {
  await secureStorage.setItem(KEY, 'previous');
  jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('Power cut'));
  await expect(secureStorage.setItem(KEY, LONG_VALUE)).rejects.toThrow('Power cut');
  expect(await secureStorage.getItem(KEY)).toBe('previous');
});

test('removal leaves no chunk of any earlier value', async () => {
  await secureStorage.setItem(KEY, LONG_VALUE);
  await secureStorage.setItem(KEY, 'short');
  await secureStorage.removeItem(KEY);
  expect(mockKeychain.size).toBe(0);
});

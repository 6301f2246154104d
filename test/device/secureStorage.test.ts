import { beforeEach, expect, test, vi } from 'vitest';
import { secureStorage } from '@/lib/user/secureStorage';

const keychain = vi.hoisted(() => ({ rows: new Map(), writesLeft: Infinity }));

// Refuses what the real one does: keys with other characters, and values over 2 KB.
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 0,
  getItemAsync: async (key) => keychain.rows.get(key) ?? null,
  deleteItemAsync: async (key) => void keychain.rows.delete(key),
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048 || keychain.writesLeft-- <= 0)
      throw new Error('refused');
    keychain.rows.set(key, value);
  },
}));

const key = 'firebase:authUser:key:[DEFAULT]';
const tokens = JSON.stringify({ token: 'a'.repeat(3000), name: '年轮🌲'.repeat(400) });

beforeEach(() => {
  Object.assign(keychain, { rows: new Map(), writesLeft: Infinity });
});

test("Firebase's key and a value of several kilobytes are kept, and signing out leaves nothing", async () => {
  await secureStorage.setItem(key, tokens);
  expect(await secureStorage.getItem(key)).toBe(tokens);
  await secureStorage.setItem(key, 'shorter');
  expect(await secureStorage.getItem(key)).toBe('shorter');
  await secureStorage.removeItem(key);
  expect([await secureStorage.getItem(key), keychain.rows.size]).toEqual([null, 0]);
});

test('a token refresh that is cut off leaves the user signed in with the old tokens', async () => {
  await secureStorage.setItem(key, tokens);
  keychain.writesLeft = 2;
  await expect(secureStorage.setItem(key, tokens.toUpperCase())).rejects.toThrow();
  expect(await secureStorage.getItem(key)).toBe(tokens);
});

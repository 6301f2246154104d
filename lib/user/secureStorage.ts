import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { chunksOf } from '@/core/common/collections/chunks';

/** Some iOS versions refuse a value over 2 KB, and a character takes up to four bytes. */
const CHARACTERS_PER_PART = 500;

const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** SecureStore refuses the colons in Firebase's keys. */
function secureKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

async function partKeysOf(key: string): Promise<string[]> {
  return (await getItemAsync(secureKey(key), OPTIONS))?.split(' ') ?? [];
}

async function removeAll(keys: readonly string[]): Promise<void> {
  await Promise.all(keys.map((key) => deleteItemAsync(key, OPTIONS)));
}

/**
 * Stores a value in parts, with their keys listed under its own key. That list is written last, so a crash leaves the
 * old value whole.
 */
export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    const parts = await Promise.all((await partKeysOf(key)).map((part) => getItemAsync(part, OPTIONS)));
    return parts.length === 0 || parts.includes(null) ? null : parts.join('');
  },

  async setItem(key: string, value: string): Promise<void> {
    const oldKeys = await partKeysOf(key);
    const side = oldKeys[0]?.endsWith('.a0') ? 'b' : 'a';
    const parts = chunksOf([...value], CHARACTERS_PER_PART);
    const newKeys = parts.map((_, index) => `${secureKey(key)}.${side}${index}`);
    await Promise.all(parts.map((characters, index) => setItemAsync(newKeys[index], characters.join(''), OPTIONS)));
    await setItemAsync(secureKey(key), newKeys.join(' '), OPTIONS);
    await removeAll(oldKeys);
  },

  async removeItem(key: string): Promise<void> {
    await removeAll([secureKey(key), ...(await partKeysOf(key))]);
  },
};

import { getRandomBytes } from 'expo-crypto';

/** 80 random bits. Each trade stores two ids, and UUIDs would add a third of a megabyte to a full ledger. */
export function newId(): string {
  return Array.from(getRandomBytes(16), (byte) => (byte % 32).toString(32)).join('');
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';
import { writeToDevice } from '../errors';
import type { KeyValue } from './keyValue';
import { openMarketCache } from '@/lib/market/cache';
import { surroundings } from '@/lib/surroundings';

// Two builds can share a browser's storage, and one's ledger must never be flushed to the other's project.
const PREFIX = `ringwood/${surroundings.firebaseOptions.projectId}/`;

const storage: KeyValue = {
  get: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(PREFIX + key))),
  set: (rows) => AsyncStorage.multiSet(rows.map(([key, value]) => [PREFIX + key, value])),
  remove: (keys) => AsyncStorage.multiRemove(keys.map((key) => PREFIX + key)),
};

export const marketCache = openMarketCache(storage);

/** Storage for the user's own data. When the device is full, cached market data is evicted to make room. */
export const userStorage: KeyValue = {
  ...storage,
  set: (rows) => writeToDevice(() => marketCache.makingRoomFor(() => storage.set(rows))),
};

export const zustandStorage: StateStorage = {
  getItem: async (key) => (await userStorage.get([key]))[0],
  // On a full device a preference holds until the app closes, which is no reason to interrupt anyone.
  setItem: (key, value) => userStorage.set([[key, value]]).catch(() => undefined),
  removeItem: (key) => userStorage.remove([key]),
};

import { fingerprintOf } from '@/core/common/documents/fingerprint';
import { sum } from '@/core/common/math/sum';
import { newQueue } from '../common/taskQueue';
import type { KeyValue } from '../common/device/keyValue';

/** The lowest rank is evicted first. Devices store these numbers, so they never change. */
export const CACHE_RANK = { browsed: 0, lists: 0.5, catalogue: 1, essential: 2 } as const;

export type CacheRank = (typeof CACHE_RANK)[keyof typeof CACHE_RANK];

export interface MarketCache {
  /** Undefined when they are absent or damaged. */
  read(name: string): Promise<unknown[] | undefined>;
  /** Never fails: documents that do not fit are simply not kept. */
  write(name: string, rank: CacheRank, docs: readonly unknown[]): Promise<void>;
  /** Keeps these as long as anything, whoever writes them. */
  markEssential(names: readonly string[]): Promise<void>;
  /** Drops every entry whose name holds this id. */
  forget(id: string): Promise<void>;
  /** Retries a write that failed, evicting one entry each time, until it fits or nothing is left to evict. */
  makingRoomFor(write: () => Promise<void>): Promise<void>;
}

interface Entry {
  name: string;
  rank: CacheRank;
  bytes: number;
  docCount: number;
  /** One for each document. */
  checksums?: number[];
  /** Of all the documents together, in an entry that 0.2.1 wrote. */
  checksum?: number;
}

const MAX_BYTES = 4_000_000;
const INDEX_KEY = 'market/v1/index';

/** A row for each document, since Android cannot read a row over 2 MB. */
function keysOf({ name, docCount }: Entry): string[] {
  return Array.from({ length: docCount }, (_, place) => `market/v1/${name}/${place}`);
}

function isDamaged({ checksums = [], checksum }: Entry, texts: readonly string[]): boolean {
  if (checksum !== undefined) return checksum !== fingerprintOf(texts.join('')).checksum;
  return checksums.some((each, place) => each !== fingerprintOf(texts[place]).checksum);
}

/** The index lists entries in the order written, so this is the oldest of the lowest rank. */
function nextToEvict(entries: readonly Entry[], upToRank: CacheRank): Entry | undefined {
  return entries.filter((entry) => entry.docCount > 0 && entry.rank <= upToRank).sort((a, b) => a.rank - b.rank)[0];
}

export function openMarketCache(storage: KeyValue, maxBytes = MAX_BYTES): MarketCache {
  const enqueue = newQueue();
  /** The entries whose last read or write went well, so that their unchanged documents need no writing. */
  const intactNames = new Set<string>();
  const writeIndex = (entries: readonly Entry[]): Promise<void> => storage.set([[INDEX_KEY, JSON.stringify(entries)]]);
  const readIndex = (): Promise<Entry[]> =>
    storage
      .get([INDEX_KEY])
      .then(([text]) => [...(JSON.parse(text ?? '[]') as Entry[])])
      .catch(() => []);

  async function evictingUntilDone(
    attempt: (entries: Entry[]) => Promise<void>,
    upToRank: CacheRank,
    keptName?: string,
  ): Promise<void> {
    const entries = await readIndex();
    try {
      await attempt(entries);
    } catch (error) {
      const evicted = nextToEvict(
        entries.filter((entry) => entry.name !== keptName),
        upToRank,
      );
      if (!evicted) throw error;
      await storage.remove(keysOf(evicted));
      await writeIndex(entries.filter((entry) => entry !== evicted));
      await evictingUntilDone(attempt, upToRank, keptName);
    }
  }

  async function read(name: string): Promise<unknown[] | undefined> {
    const entry = (await readIndex()).find((each) => each.name === name && each.docCount > 0);
    if (!entry) return undefined;
    const texts = (await storage.get(keysOf(entry))).map((text) => text ?? '');
    intactNames.delete(name);
    if (isDamaged(entry, texts)) return undefined;
    intactNames.add(name);
    return texts.map((text): unknown => JSON.parse(text));
  }

  async function write(name: string, minRank: CacheRank, docs: readonly unknown[]): Promise<void> {
    const texts = docs.map((doc) => JSON.stringify(doc));
    const fingerprints = texts.map(fingerprintOf);
    const stored = await readIndex();
    const earlier = stored.find((each) => each.name === name);
    const entry = {
      name,
      rank: earlier && earlier.rank > minRank ? earlier.rank : minRank,
      bytes: sum(fingerprints, ({ bytes }) => bytes),
      docCount: docs.length,
      checksums: fingerprints.map(({ checksum }) => checksum),
    };
    // Nothing is evicted for an entry that would still not fit.
    if (entry.bytes + sum(stored, ({ rank, bytes }) => (rank > entry.rank ? bytes : 0)) > maxBytes) return;

    const storedChecksums = intactNames.delete(name) ? earlier?.checksums : undefined;
    const changedRows = keysOf(entry)
      .map((key, place) => [key, texts[place]] as const)
      .filter((_, place) => entry.checksums[place] !== storedChecksums?.[place]);
    const store = async (entries: Entry[]): Promise<void> => {
      const index = [...entries.filter((each) => each.name !== name), entry];
      if (sum(index, (each) => each.bytes) > maxBytes) throw new RangeError('The market cache is full.');
      await storage.set([[INDEX_KEY, JSON.stringify(index)], ...changedRows]);
    };
    await evictingUntilDone(store, entry.rank, name);
    intactNames.add(name);
    if (earlier && earlier.docCount > entry.docCount) await storage.remove(keysOf(earlier).slice(entry.docCount));
  }

  async function markEssential(names: readonly string[]): Promise<void> {
    const entries = new Map((await readIndex()).map((entry) => [entry.name, entry]));
    for (const name of names)
      entries.set(name, { name, bytes: 0, docCount: 0, ...entries.get(name), rank: CACHE_RANK.essential });
    await writeIndex([...entries.values()]);
  }

  async function forget(id: string): Promise<void> {
    const entries = await readIndex();
    await storage.remove(entries.filter(({ name }) => name.includes(id)).flatMap(keysOf));
    await writeIndex(entries.filter(({ name }) => !name.includes(id)));
  }

  const ignore = (): undefined => undefined;
  return {
    read: (name) => read(name).catch(ignore),
    write: (name, rank, docs) => enqueue(() => write(name, rank, docs)).catch(ignore),
    markEssential: (names) => enqueue(() => markEssential(names)).catch(ignore),
    forget: (id) => enqueue(() => forget(id)),
    makingRoomFor: (attempt) => attempt().catch(() => enqueue(() => evictingUntilDone(attempt, CACHE_RANK.essential))),
  };
}

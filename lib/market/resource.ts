import { marketCache } from '../common/device/deviceStorage';
import { queryClient } from '../common/queries';
import type { CacheRank } from './cache';

/** A class, because the query layer then compares it by identity and never walks a series. */
export class Fetched<Value, Docs = unknown> {
  constructor(
    readonly docs: Docs,
    readonly value: Value,
  ) {}
}

/** Market data that shows at once from the device, and is then brought up to date from the server. */
export interface Resource<Value> {
  queryKey: ['market', name: string];
  /** Brings the device's copy into memory, without asking the server. */
  restore: () => Promise<Fetched<Value> | undefined>;
  queryFn: () => Promise<Fetched<Value>>;
  staleTime: number;
  refetchInterval: number;
}

interface Definition<Value, Docs extends unknown[]> {
  name: string;
  rank: CacheRank;
  freshMs: number;
  /** Given the documents already held, so that it can skip those that have not changed. */
  fetch: (held: Docs | undefined) => Promise<Docs>;
  decode: (docs: Docs) => Value;
}

const outdatedNames = new Set<string>();

/** For data that is known to have changed. Screens wait for the server, and show the device's copy only if it fails. */
export function markOutdated({ queryKey }: Resource<unknown>): void {
  outdatedNames.add(queryKey[1]);
  void queryClient.resetQueries({ queryKey });
}

function isSame(a: readonly unknown[], b: readonly unknown[]): boolean {
  return (
    a.length === b.length &&
    a.every((doc, place) => doc === b[place] || JSON.stringify(doc) === JSON.stringify(b[place]))
  );
}

export function defineResource<Value, Docs extends unknown[]>({
  name,
  rank,
  freshMs,
  fetch,
  decode,
}: Definition<Value, Docs>): Resource<Value> {
  const queryKey: Resource<Value>['queryKey'] = ['market', name];

  // A query keeps its data when it fails, so this copy is what stays on screen offline.
  async function restore(): Promise<Fetched<Value, Docs> | undefined> {
    const inMemory = queryClient.getQueryData<Fetched<Value, Docs>>(queryKey);
    if (inMemory) return inMemory;
    const stored = await marketCache
      .read(name)
      .then((docs) => docs && new Fetched(docs as Docs, decode(docs as Docs)))
      .catch(() => undefined);
    return queryClient.setQueryData<Fetched<Value, Docs>>(queryKey, stored, { updatedAt: 0 });
  }

  return {
    queryKey,
    restore,
    staleTime: freshMs,
    refetchInterval: freshMs,
    async queryFn() {
      const held = outdatedNames.has(name) ? undefined : await restore();
      const docs = await fetch(held?.docs)
        .finally(() => outdatedNames.delete(name))
        .catch(async (error: unknown) => {
          // An outdated copy, with its date, is still better than an empty screen.
          await restore();
          throw error;
        });
      if (held && isSame(docs, held.docs)) return held;
      const fetched = new Fetched(docs, decode(docs));
      void marketCache.write(name, rank, docs);
      return fetched;
    },
  };
}

export function markEssential(resources: readonly Resource<unknown>[]): void {
  void marketCache.markEssential(resources.map(({ queryKey }) => queryKey[1]));
}

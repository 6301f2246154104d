import type { QueryFunctionContext } from '@tanstack/react-query';
import { marketCache } from '../deviceStorage';
import type { Rank } from './cache';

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
  queryFn: (context: QueryFunctionContext) => Promise<Fetched<Value>>;
  staleTime: number;
  refetchInterval: number;
}

interface Definition<Value, Docs extends unknown[]> {
  name: string;
  rank: Rank;
  freshMs: number;
  /** Given the documents already held, so that it can skip those that have not changed. */
  fetch: (held: Docs | undefined) => Promise<Docs>;
  decode: (docs: Docs) => Value;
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
  const fromDevice = (): Promise<Fetched<Value, Docs> | undefined> =>
    marketCache
      .read(name)
      .then((docs) => docs && new Fetched(docs as Docs, decode(docs as Docs)))
      .catch(() => undefined);

  return {
    queryKey: ['market', name],
    staleTime: freshMs,
    refetchInterval: freshMs,
    async queryFn({ client, queryKey }) {
      const inMemory = client.getQueryData<Fetched<Value, Docs>>(queryKey);
      const held = inMemory ?? (await fromDevice());
      // A query keeps its data when it fails, so this is what stays on screen offline.
      if (held && !inMemory) client.setQueryData(queryKey, held, { updatedAt: 0 });

      const docs = await fetch(held?.docs);
      if (held && isSame(docs, held.docs)) return held;
      const fetched = new Fetched(docs, decode(docs));
      void marketCache.write(name, rank, docs);
      return fetched;
    },
  };
}

export function keepLongest(resources: readonly Resource<unknown>[]): void {
  void marketCache.markEssential(resources.map(({ queryKey }) => queryKey[1]));
}

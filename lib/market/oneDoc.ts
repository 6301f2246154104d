import { MINUTE_MS } from '@/core/common/dates';
import { unpackRows, type RowsDoc } from '@/core/common/documents/packedRows';
import { joinParts, type PartDoc } from '@/core/common/documents/parts';
import { fetchDoc } from '../common/firebase/firebase';
import type { CacheRank } from './cache';
import { defineResource, type Resource } from './resource';

export const PRICES_FRESH_MS = 5 * MINUTE_MS;

/** The server stores a market document in parts if it outgrows Firestore's limit. Null when there is none. */
export async function fetchWholeDoc<Doc>(path: string): Promise<Doc | null> {
  return joinParts(path, await fetchDoc<Doc>(path), fetchDoc<PartDoc>);
}

/** One row of a list that many funds or managers share, so that the device keeps only that row. */
export async function fetchRow<Row>(path: string, isWanted: (row: Row) => boolean): Promise<Row | null> {
  const doc = await fetchWholeDoc<RowsDoc>(path);
  return (doc && unpackRows<Row>(doc.packed).find(isWanted)) ?? null;
}

/** Its value is null when the server has no such document. */
export function oneDoc<Doc, Value>(
  path: string,
  rank: CacheRank,
  freshMs: number,
  decode: (doc: Doc) => Value,
): Resource<Value | null> {
  return defineResource<Value | null, [Doc | null]>({
    name: path,
    rank,
    freshMs,
    fetch: async () => [await fetchWholeDoc<Doc>(path)],
    decode: ([doc]) => (doc === null ? null : decode(doc)),
  });
}

/** A document that is only a list. Its value is null when there is no such document, or nothing in it. */
export function listDoc<Row>(path: string, rank: CacheRank, freshMs: number): Resource<Row[] | null> {
  return oneDoc(path, rank, freshMs, ({ packed }: RowsDoc) => {
    const rows = unpackRows<Row>(packed);
    return rows.length === 0 ? null : rows;
  });
}

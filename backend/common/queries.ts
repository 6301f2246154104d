import type { Firestore, Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { BoundQuery } from '@/core/common/documents/queryShape';

const BATCH_SIZE = 400;

export function queryOf(db: Firestore, { shape, filters, path }: BoundQuery): Query {
  const all: Query = shape.isGroup ? db.collectionGroup(shape.collection) : db.collection(path);
  const matching = filters.reduce((query, filter) => query.where(...filter), all);
  return Object.entries(shape.order ?? {}).reduce((query, order) => query.orderBy(...order), matching);
}

/** A query's results, a batch at a time, however many there are. */
export async function* batchesOf(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let { docs } = await query.limit(BATCH_SIZE).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < BATCH_SIZE) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(BATCH_SIZE).get());
  }
}

export async function changeEach(
  query: Query,
  change: (batch: WriteBatch, doc: QueryDocumentSnapshot) => void,
): Promise<void> {
  for await (const docs of batchesOf(query)) {
    const batch = query.firestore.batch();
    for (const doc of docs) change(batch, doc);
    await batch.commit();
  }
}

export function deleteEach(query: Query): Promise<void> {
  return changeEach(query, (batch, { ref }) => batch.delete(ref));
}

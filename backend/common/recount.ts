import type { Query, Timestamp } from 'firebase-admin/firestore';

/**
 * Sets a document's count to what a query finds now. Of two counts made at once the later stands, whichever is written
 * last. A document that is gone, or is a deleted user's, is left alone. `follows` gives fields that depend on the count.
 */
export async function recount<Doc>(
  path: string,
  field: keyof Doc & string,
  query: Query,
  derivedFieldsOf?: (counted: Doc) => Partial<Doc>,
): Promise<void> {
  const found = await query.count().get();
  const ref = query.firestore.doc(path);
  await query.firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(ref);
    const countedAt = stored.get(`countedAt.${field}`) as Timestamp | undefined;
    if (!stored.exists || stored.get('deleted') === true || (countedAt && countedAt > found.readTime)) return;
    const count = { [field]: found.data().count };
    transaction.update(ref, {
      ...count,
      ...derivedFieldsOf?.({ ...stored.data(), ...count } as Doc),
      [`countedAt.${field}`]: found.readTime,
    });
  });
}

import type { Query, Timestamp } from 'firebase-admin/firestore';

/**
 * Sets a count on a document to the number of results that a query has now. If two recounts race, the one that was read
 * later wins. Missing documents and deleted users are skipped. `derivedFieldsOf` gives the fields that depend on the
 * count.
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

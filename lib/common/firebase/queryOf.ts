import {
  collection,
  collectionGroup,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore/lite';
import type { BoundQuery } from '@/core/common/documents/queryShape';

export function queryOf(db: Firestore, { shape, filters, path }: BoundQuery): Query {
  return query(
    shape.isGroup ? collectionGroup(db, shape.collection) : collection(db, path),
    ...filters.map((filter) => where(...filter)),
    ...Object.entries(shape.order ?? {}).map((order) => orderBy(...order)),
  );
}

import { expect, test } from 'vitest';
import { QUERY_SHAPES, UNINDEXED } from './declared';
import { indexFileOf } from './indexes';

const { indexes, fieldOverrides } = indexFileOf(QUERY_SHAPES, UNINDEXED);

test('a query on several fields has its equalities first, and then its order', () => {
  expect(indexes).toContainEqual({
    collectionGroup: 'posts',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'circleId', order: 'ASCENDING' },
      { fieldPath: 'status', order: 'ASCENDING' },
      { fieldPath: 'pinned', order: 'DESCENDING' },
      { fieldPath: 'hotAt', order: 'DESCENDING' },
    ],
  });
});

test('a field of an unindexed collection is indexed for the group query that uses it', () => {
  expect(fieldOverrides).toContainEqual({ collectionGroup: 'lists', fieldPath: '*', indexes: [] });
  expect(fieldOverrides).toContainEqual({
    collectionGroup: 'lists',
    fieldPath: 'circleIds',
    indexes: [{ arrayConfig: 'CONTAINS', queryScope: 'COLLECTION_GROUP' }],
  });
});

test('a field that is queried in both scopes keeps both indexes', () => {
  const { indexes: kept } = fieldOverrides.find(
    ({ collectionGroup, fieldPath }) => collectionGroup === 'likes' && fieldPath === 'postId',
  );
  expect(kept.map(({ queryScope }) => queryScope)).toEqual(['COLLECTION', 'COLLECTION_GROUP']);
});

test('every shape that core declares is among those that are indexed', () => {
  const exported = Object.values(import.meta.glob('../../core/**/queries.ts', { eager: true })).flatMap(Object.values);
  const shapes = exported.flatMap(Object.values).filter((each) => each.collection);
  expect(new Set(QUERY_SHAPES)).toEqual(new Set(shapes));
});

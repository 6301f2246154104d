import { DOC_ID, type QueryShape } from '@/core/common/documents/queryShape';

type Mode = { order: 'ASCENDING' | 'DESCENDING' } | { arrayConfig: 'CONTAINS' };
type Scope = 'COLLECTION' | 'COLLECTION_GROUP';
type IndexField = Mode & { fieldPath: string };

export interface IndexFile {
  indexes: { collectionGroup: string; queryScope: Scope; fields: IndexField[] }[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: (Mode & { queryScope: Scope })[] }[];
}

/** For each collection, the fields that are too large to index. `*` is all but those that a query uses. */
export type Unindexed = Record<string, string[] | undefined>;

function scopeOf({ isGroup }: QueryShape): Scope {
  return isGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
}

/** Equalities first, then the order, then any range that is not in it. The id ends every index by itself. */
function fieldsOf({ where = {}, order = {} }: QueryShape): IndexField[] {
  const unordered = Object.keys(where).filter((field) => !(field in order));
  const isRange = (field: string): boolean => /[<>]/.test(where[field]);
  return [...unordered.filter((field) => !isRange(field)), ...Object.keys(order), ...unordered.filter(isRange)]
    .filter((fieldPath) => fieldPath !== DOC_ID)
    .map((fieldPath) =>
      where[fieldPath] === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: order[fieldPath] === 'desc' ? 'DESCENDING' : 'ASCENDING' },
    );
}

function distinct<Item>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
}

export function indexFileOf(shapes: readonly QueryShape[], unindexed: Unindexed): IndexFile {
  const indexes = shapes.map((shape) => ({
    collectionGroup: shape.collection,
    queryScope: scopeOf(shape),
    fields: fieldsOf(shape),
  }));
  const singles = indexes
    .filter(({ fields }) => fields.length === 1)
    .map(({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] }) => ({
      collectionGroup,
      fieldPath,
      index: { ...mode, queryScope },
    }));
  const overridden = distinct([
    ...Object.entries(unindexed).flatMap(([collectionGroup, fields = []]) =>
      fields.map((fieldPath) => ({ collectionGroup, fieldPath })),
    ),
    ...singles.map(({ collectionGroup, fieldPath }) => ({ collectionGroup, fieldPath })),
  ]);
  return {
    indexes: distinct(indexes.filter(({ fields }) => fields.length > 1)),
    fieldOverrides: overridden.map((field) => ({
      ...field,
      indexes: distinct(
        singles
          .filter((each) => each.collectionGroup === field.collectionGroup && each.fieldPath === field.fieldPath)
          .map(({ index }) => index),
      ),
    })),
  };
}

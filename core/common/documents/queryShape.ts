export type QueryOperator = '==' | 'in' | 'array-contains' | '<' | '<=' | '>' | '>=';

/** The document's id, as a field to order by. */
export const DOC_ID = '__name__';

/** A query without its values. The emulator needs no indexes, so the index file is made from these. */
export interface QueryShape<Field extends string = string> {
  collection: string;
  /** Across every collection of that name, whatever its parent. */
  isGroup?: boolean;
  /** `startsWith` matches text by its beginning. Order by that field too. */
  where?: Record<Field, QueryOperator | 'startsWith'>;
  order?: Record<string, 'asc' | 'desc'>;
}

export interface BoundQuery {
  shape: QueryShape;
  filters: [field: string, comparison: QueryOperator, value: unknown][];
  /** The collection's whole path. A group query ignores it. */
  path: string;
}

const LAST_CHARACTER = '\u{10FFFF}';

function filtersOf(field: string, comparison: QueryOperator | 'startsWith', value: unknown): BoundQuery['filters'] {
  if (comparison !== 'startsWith') return [[field, comparison, value]];
  return [
    [field, '>=', value],
    [field, '<', String(value) + LAST_CHARACTER],
  ];
}

/** `parent` is the document that holds the collection. */
export function bindQuery<Field extends string = never>(
  shape: QueryShape<Field>,
  values: Record<NoInfer<Field>, unknown>,
  parent?: string,
): BoundQuery {
  const comparisons = Object.entries(shape.where ?? {}) as [Field, QueryOperator | 'startsWith'][];
  return {
    shape,
    filters: comparisons.flatMap(([field, comparison]) => filtersOf(field, comparison, values[field])),
    path: parent ? `${parent}/${shape.collection}` : shape.collection,
  };
}

/** Each read costs a phone 1 to 3 ms, and the rules refuse a longer page of most lists. */
export const PAGE_SIZE = 20;

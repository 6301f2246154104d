const PASSES = {
  '==': (held, value) => held === value,
  in: (held, values) => values.includes(held),
  'array-contains': (held, value) => held?.includes(value),
  '<': (held, value) => held < value,
  '<=': (held, value) => held <= value,
  '>': (held, value) => held > value,
  '>=': (held, value) => held >= value,
};

/** What a query finds among documents that are kept by path. */
export function matchesIn(docs, { shape, filters, path }) {
  const isInside = (docPath) =>
    shape.isGroup ? docPath.split('/').at(-2) === shape.collection : docPath.replace(/\/[^/]+$/, '') === path;
  const compare = (a, b) =>
    Object.entries(shape.order ?? {})
      .map(([field, way]) => ((a[field] > b[field]) - (a[field] < b[field])) * (way === 'desc' ? -1 : 1))
      .find(Boolean) ?? 0;
  return Object.entries(docs)
    .flatMap(([docPath, doc]) => (isInside(docPath) ? doc : []))
    .filter((doc) => filters.every(([field, comparison, value]) => PASSES[comparison](doc[field], value)))
    .sort(compare);
}

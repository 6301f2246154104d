/** Flat objects of one shape, as JSON that names each field once. It keeps all their fields, or only those given. */
export function packRows<Row extends object>(
  rows: readonly Row[],
  fields = Object.keys(rows[0] ?? {}) as (keyof Row)[],
): string {
  return JSON.stringify([fields, ...rows.map((row) => fields.map((field) => row[field]))]);
}

export function unpackRows<Row>(packed: string): Row[] {
  const [fields, ...tuples] = JSON.parse(packed) as [string[], ...unknown[][]];
  return tuples.map((tuple) => {
    const row: Record<string, unknown> = {};
    for (let index = 0; index < fields.length; index++) row[fields[index]] = tuple[index];
    return row as Row;
  });
}

/** A document that is only a list. */
export interface RowsDoc {
  packed: string;
}

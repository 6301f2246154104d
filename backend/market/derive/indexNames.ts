import { indicesTable } from '../feed/tables';
import type { Sources } from '../sources/sources';

interface IndexNames {
  /** An index that the `indices` table has never named goes by its code. */
  nameOf: (code: string) => string;
  /** A withdrawn index is shown nowhere, though its closes and quotes are kept. */
  isWithdrawn: (code: string) => boolean;
}

export async function readIndexNames(sources: Sources): Promise<IndexNames> {
  const names = new Map((await sources.rows(indicesTable)).map(({ code, name }) => [code, name]));
  const withdrawn = new Set(await sources.withdrawnKeys(indicesTable));
  return { nameOf: (code) => names.get(code) ?? code, isWithdrawn: (code) => withdrawn.has(code) };
}

import type { DataSet } from '@/core/market/status';
import type { ImportContext, Written } from '../import/importer';
import type { Sources } from '../import/sources';

export interface Derived extends Written {
  /** Every document of the set. One that an earlier run wrote and this one does not is deleted. */
  docs: [path: string, doc: object][];
}

/** Works out one data set from others. Nothing is written until all of it is known, so a failure changes nothing. */
export interface Derivation {
  set: DataSet;
  inputs: readonly DataSet[];
  derive(sources: Sources, context: ImportContext): Promise<Derived>;
}

import type { DataSet } from '@/core/market/status';
import { runIfChanged } from '../../common/runIfChanged';
import type { FeedTable } from '../feed/tables';
import type { ImportContext } from '../import/importer';
import { revisionsOf } from '../sources/changes';
import { storedSources, type Sources } from '../sources/sources';
import { markImported } from '../status';
import { openPublisher, type Publisher } from './publisher';

export interface DerivationContext extends ImportContext {
  sources: Sources;
  publisher: Publisher;
}

/** Works out a data set's public documents from the feed's tables. It runs whenever any of them has changed. */
export interface Derivation {
  set: DataSet;
  /** What its records are stored under, if not its set's name. */
  name?: string;
  tables: readonly FeedTable[];
  /** Whatever else its result depends on. */
  otherInputs?(context: ImportContext): unknown;
  derive(context: DerivationContext): Promise<void>;
}

export async function runDerivation(derivation: Derivation, context: ImportContext): Promise<void> {
  const [{ db }, { set, name = set }] = [context, derivation];
  const revisions = await revisionsOf(db, derivation.tables);
  if (revisions.every((revision) => revision === null)) return;
  await runIfChanged(db, name, [revisions, await derivation.otherInputs?.(context)], async () => {
    await derivation.derive({ ...context, sources: storedSources(db), publisher: await openPublisher(db, name) });
    await markImported(set, context);
  });
}

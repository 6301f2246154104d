import type { Firestore } from 'firebase-admin/firestore';
import { readDocs } from '@/backend/common/documents';
import { summaryAt, unpackCatalogue, type CatalogueShardDoc, type FundSummary } from '@/core/funds/catalogue/catalogue';
import { paths } from '@/core/common/documents/paths';

/** Every fund of whichever feed is loaded. */
export async function catalogueIn(db: Firestore): Promise<FundSummary[]> {
  const shards = await readDocs<CatalogueShardDoc>(db, paths.catalogueShards);
  const catalogue = unpackCatalogue(shards.filter((shard) => shard !== undefined));
  return catalogue.code.map((_, row) => summaryAt(catalogue, row));
}

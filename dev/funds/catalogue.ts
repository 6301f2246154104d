import type { Firestore } from 'firebase-admin/firestore';
import { readDocs } from '@/backend/common/documents';
import { paths } from '@/core/common/documents/paths';
import { summaryAt, type FundSummary } from '@/core/funds/catalogue/catalogue';
import { unpackCatalogue, type CatalogueDoc } from '@/core/funds/catalogue/shards';

/** Every fund of whichever feed is loaded, in the order of their codes. */
export async function catalogueIn(db: Firestore): Promise<FundSummary[]> {
  const docs = await readDocs<CatalogueDoc>(db, paths.catalogue);
  const catalogue = unpackCatalogue(docs.map((doc) => doc ?? null));
  return catalogue.code.map((_, row) => summaryAt(catalogue, row)).sort((a, b) => Number(a.code) - Number(b.code));
}

import type { Firestore } from 'firebase-admin/firestore';
import { groupBy } from '@/core/groupBy';
import {
  packCatalogueShard,
  summaryAt,
  unpackCatalogue,
  type CatalogueShardDoc,
  type FundSummary,
} from '@/core/market/catalogue';
import { catalogueShardOf, paths } from '@/core/paths';
import { readDocs } from '../documents';
import { versionOf } from '../hashes';

export interface OpenCatalogue {
  funds: Map<string, FundSummary>;
  /** Writes the shards that changed, and returns every shard's hash. */
  save(): Promise<string[]>;
}

export async function openCatalogue(db: Firestore): Promise<OpenCatalogue> {
  const stored = await readDocs<CatalogueShardDoc>(db, paths.catalogueShards);
  const catalogue = unpackCatalogue(stored.filter((shard) => shard !== undefined));
  const funds = new Map(catalogue.code.map((code, row) => [code, summaryAt(catalogue, row)]));

  return {
    funds,
    async save() {
      const byCode = [...funds.values()].sort((a, b) => Number(a.code) - Number(b.code));
      const byShard = groupBy(byCode, (fund) => catalogueShardOf(fund.code));
      const batch = db.batch();
      const hashes = paths.catalogueShards.map((path, shard) => {
        const packed = packCatalogueShard(byShard.get(shard) ?? []);
        const doc: CatalogueShardDoc = { hash: versionOf(packed), packed };
        if (doc.hash !== stored[shard]?.hash) batch.set(db.doc(path), doc);
        return doc.hash;
      });
      await batch.commit();
      return hashes;
    },
  };
}

import { HOUR_MS } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { unpackCatalogue, type CatalogueDoc } from '@/core/funds/catalogue/shards';
import { unpackSyllables } from '@/core/funds/search/syllables';
import { CACHE_RANK } from '../market/cache';
import { fetchWholeDoc, oneDoc, PRICES_FRESH_MS } from '../market/oneDoc';
import { defineResource } from '../market/resource';
import { fetchLatestStatus, withImportCheck } from '../market/status';

type StoredDoc = (CatalogueDoc & { hash: string }) | null;

/** The market's status has each document's hash, so only those that changed are downloaded. */
export const catalogueResource = defineResource<Catalogue, StoredDoc[]>({
  name: 'catalogue',
  rank: CACHE_RANK.catalogue,
  freshMs: PRICES_FRESH_MS,
  async fetch(held) {
    const hashes = held && (await fetchLatestStatus())?.catalogueHashes;
    const docAt = async (path: string, place: number): Promise<StoredDoc> =>
      held?.[place] && held[place].hash === hashes?.[place] ? held[place] : await fetchWholeDoc<StoredDoc>(path);
    return withImportCheck(paths.catalogue.map(docAt));
  },
  decode: unpackCatalogue,
});

/** For the lists of managers and stocks, which are searched without the funds' catalogue. */
export const syllablesResource = oneDoc(paths.syllables, CACHE_RANK.lists, HOUR_MS, unpackSyllables);

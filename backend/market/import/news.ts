import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { chunksOf } from '@/core/common/collections/chunks';
import type { NewsItem } from '@/core/market/news';
import { paths } from '@/core/common/documents/paths';
import { readDocs } from '../../common/documents';
import * as cell from '../feed/cells';
import { readTable } from '../feed/csv';
import type { Importer } from './importer';

const MAX_BODY_LETTERS = 20_000;
const ITEMS_PER_COMMIT = 100;

export const newsImporter: Importer = {
  set: 'news',
  tables: ['news'],

  newBatch({ db, today, report }) {
    const newsRow = z.object({
      id: cell.id,
      title: cell.oneLine(200),
      body: z.string().max(MAX_BODY_LETTERS, `is over ${MAX_BODY_LETTERS} characters`),
      source: cell.name,
      publishedAt: cell.instantUpTo(today).transform((atMs) => new Date(atMs).toISOString()),
    });
    const items = new Map<string, NewsItem>();

    return {
      take(file) {
        const { rows, badRows } = readTable(file, newsRow);
        report.skip(badRows);
        for (const { row } of rows) items.set(paths.newsItem(row.id), row);
        return rows.length;
      },

      async write() {
        for (const group of chunksOf([...items], ITEMS_PER_COMMIT)) {
          const stored = await readDocs<NewsItem>(
            db,
            group.map(([path]) => path),
          );
          const commit = db.batch();
          group.forEach(
            ([path, item], place) => isDeepStrictEqual(item, stored[place]) || commit.set(db.doc(path), item),
          );
          await commit.commit();
        }
        return {};
      },
    };
  },
};

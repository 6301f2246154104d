import { DAY_MS, type IsoDate } from '@/core/common/dates';
import { docIdOf, paths } from '@/core/common/documents/paths';
import { newsTable } from '../feed/tables';
import { tableImporter } from './tableImporter';

const MAX_NEWS_AGE_DAYS = 90;

/** News from before this instant has expired. It is deleted, and not imported again. */
export function oldestNewsKept(today: IsoDate): string {
  return new Date(Date.parse(today) - MAX_NEWS_AGE_DAYS * DAY_MS).toISOString();
}

export const newsImporter = tableImporter('news', newsTable, {
  shardOf: docIdOf,
  publish: (id, items) => [`${paths.news}/${id}`, items.at(0) ?? null],
  isExpired: ({ publishedAt }, today) => publishedAt !== undefined && publishedAt < oldestNewsKept(today),
});

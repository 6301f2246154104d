import { DOC_ID, type QueryShape } from '../common/documents/queryShape';

export const marketQueries = {
  // The id breaks ties, so that items published at one instant are neither skipped nor repeated between pages.
  news: { collection: 'news', order: { publishedAt: 'desc', [DOC_ID]: 'desc' } },
  importReports: { collection: 'importReports', order: { atMs: 'desc' } },
  oldNews: { collection: 'news', where: { publishedAt: '<' }, order: { publishedAt: 'desc' } },
  oldImportReports: { collection: 'importReports', where: { atMs: '<' }, order: { atMs: 'desc' } },
} satisfies Record<string, QueryShape>;

export const marketUnindexed = {
  market: ['*'],
  catalogue: ['*'],
  navHistory: ['*'],
  navRecent: ['*'],
  estimates: ['*'],
  funds: ['*'],
  fundFigures: ['*'],
  fundSources: ['*'],
  fileContents: ['*'],
  parts: ['*'],
  shards: ['*'],
  indices: ['*'],
  benchmarks: ['*'],
  indexFunds: ['*'],
  peerAverages: ['*'],
  managers: ['*'],
  managerFigures: ['*'],
  stockHolders: ['*'],
  institutions: ['*'],
  lists: ['*'],
  importReports: ['problems'],
  news: ['body', 'title'],
};

import { serverPaths } from '@/backend/common/documents';
import { NEWS_PAGE_SIZE } from '@/core/market/news';
import { paths } from '@/core/common/documents/paths';
import { EVERYONE, MODERATORS, OWNER, READING_OWNERS } from '../support/access';

export default [
  ...[
    paths.status,
    paths.index('000300'),
    paths.indexBenchmark('000300'),
    paths.indexFunds('000300'),
    paths.peerAverage('equity', 'recent'),
    paths.manager('m1'),
    paths.stockHolders('600519', 0),
    paths.institution('linhai'),
    paths.catalogue[0],
    paths.syllables,
    paths.estimateShard('01'),
    paths.fund('000001'),
    paths.fundFigures('000001'),
    paths.managerFigures('m1'),
    `${paths.managers}/parts/0`,
    paths.navHistory('000001'),
    paths.navRecent('000001'),
  ].map((path) => ({ path: () => path, get: EVERYONE })),
  ...[
    serverPaths.lease('nightly'),
    serverPaths.fundSource('000001'),
    `${serverPaths.fundSource('000001')}/parts/0`,
    `${serverPaths.fileStates('nav')}/0`,
    serverPaths.fileContents('nav', 'one'),
    `${serverPaths.publishedHashes('research')}/0`,
    `${serverPaths.measuredFunds}/0`,
    `${serverPaths.source('holdings')}/0`,
  ].map((path) => ({ path: () => path })),
  { path: () => paths.newsItem('one'), get: EVERYONE, list: EVERYONE, pageSize: NEWS_PAGE_SIZE },
  { path: () => `${serverPaths.reports}/one`, get: MODERATORS, list: MODERATORS },
  {
    path: paths.watchlist,
    quota: 'watchlist',
    doc: () => ({ codes: ['000001'] }),
    get: READING_OWNERS,
    create: OWNER,
    update: OWNER,
  },
];

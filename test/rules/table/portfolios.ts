import { noticePath } from '@/core/user/notices/notice';
import { NO_PUBLICATIONS, publicationsPath, withPublication } from '@/core/portfolios/limits';
import { portfolioPath } from '@/core/portfolios/portfolio';
import { rebalancePath } from '@/core/portfolios/rebalance';
import { placeholderRecord, recordPath } from '@/core/portfolios/record/record';
import { ALL_IN, draftBy, followOf, published, SIXTY_FORTY } from '../../support/portfolios';
import { EVERYONE, OWNER, READING_OWNERS } from '../support/access';

const FOLLOWED = { ownerId: 'pardoned', id: 'mix' };

function rowsOfLive(id, isPublic) {
  const live = (uid, now, targets = [SIXTY_FORTY]) =>
    published(
      draftBy(uid, now, { id }),
      targets.map((after) => [now, after]),
      isPublic,
    );
  const shared = { when: `when ${id}`, get: isPublic ? EVERYONE : READING_OWNERS };
  return [
    {
      ...shared,
      path: (uid) => portfolioPath({ ownerId: uid, id }),
      doc: (uid, now) => live(uid, now).portfolio,
      list: READING_OWNERS,
    },
    {
      ...shared,
      when: `when ${id}, without a change to its portfolio`,
      path: (uid) => rebalancePath({ ownerId: uid, id }, 2),
      given: (uid, now) => live(uid, now).docs,
      doc: (uid, now) => live(uid, now, [SIXTY_FORTY, ALL_IN]).log[1],
      list: shared.get,
    },
    {
      ...shared,
      path: (uid) => recordPath({ ownerId: uid, id }),
      doc: (uid, now) => placeholderRecord(live(uid, now).portfolio),
      where: () => [['isPublic', '==', isPublic]],
      list: isPublic ? EVERYONE : [],
    },
  ];
}

export default [
  {
    when: 'as a draft',
    path: (uid) => portfolioPath({ ownerId: uid, id: 'mix' }),
    doc: draftBy,
    ...{ get: READING_OWNERS, list: READING_OWNERS, create: OWNER, update: OWNER, remove: OWNER },
  },
  ...rowsOfLive('public', true),
  ...rowsOfLive('private', false),
  {
    path: publicationsPath,
    doc: (_, now) => withPublication(NO_PUBLICATIONS, 'mix', now),
    ...{ get: READING_OWNERS, create: OWNER },
  },
  {
    when: 'of a portfolio',
    path: (uid) => followOf(uid, FOLLOWED)[0],
    quota: 'follows',
    doc: (uid, now) => followOf(uid, FOLLOWED, now)[1],
    given: (_, now) => published(draftBy(FOLLOWED.ownerId, now), [[now, SIXTY_FORTY]]).docs,
    ...{ get: READING_OWNERS, list: READING_OWNERS, create: OWNER, remove: OWNER },
  },
  {
    path: (uid) => noticePath(uid, 'one'),
    doc: (_, now) => ({
      id: 'one',
      news: { kind: 'rebalance', portfolioKey: 'pardoned~mix', name: 'Steady', isClosing: false, note: null },
      ...{ fromId: FOLLOWED.ownerId, isRead: false, at: now },
    }),
    change: () => ({ isRead: true }),
    ...{ get: READING_OWNERS, list: READING_OWNERS, update: READING_OWNERS },
  },
];

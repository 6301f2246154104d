import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { DAY_MS, HOUR_MS, shanghaiDate } from '@/core/common/dates';
import { isParted, partPaths, PARTS_COLLECTION } from '@/core/common/documents/parts';
import { bindQuery } from '@/core/common/documents/queryShape';
import { marketQueries } from '@/core/market/queries';
import { noticeQueries } from '@/core/user/notices/queries';
import { serverPaths } from './common/documents';
import { changeEach, deleteEach, queryOf } from './common/queries';
import type { Server } from './common/server';
import { newsTable } from './market/feed/tables';
import { oldestNewsKept } from './market/import/news';

const MAX_NOTICE_AGE_DAYS = 180;
const MAX_REPORT_AGE_DAYS = 30;

/** The parts of a large document's earlier versions. New ones are spared, since parts are written before their document. */
async function deleteUnusedParts(db: Firestore, nowMs: number): Promise<void> {
  for (const { ref, updateTime } of (await db.collectionGroup(PARTS_COLLECTION).select().get()).docs) {
    const whole = ref.parent.parent;
    if (!whole || updateTime.toMillis() > nowMs - HOUR_MS) continue;
    const doc = (await whole.get()).data();
    if (!isParted(doc) || !partPaths(whole.path, doc).includes(ref.path))
      await ref.delete({ lastUpdateTime: updateTime });
  }
}

/** Deletes what would otherwise pile up for ever. */
export async function deleteExpired({ db, clock }: Pick<Server, 'db' | 'clock'>): Promise<void> {
  const nowMs = clock();
  const notices = bindQuery(noticeQueries.old, { at: Timestamp.fromMillis(nowMs - MAX_NOTICE_AGE_DAYS * DAY_MS) });
  const reports = bindQuery(marketQueries.oldImportReports, { atMs: nowMs - MAX_REPORT_AGE_DAYS * DAY_MS });
  const news = bindQuery(marketQueries.oldNews, { publishedAt: oldestNewsKept(shanghaiDate(nowMs)) });

  await deleteEach(queryOf(db, notices));
  await deleteEach(queryOf(db, reports).select('atMs'));
  await changeEach(queryOf(db, news).select('publishedAt'), (batch, { id, ref }) =>
    batch.delete(ref).delete(db.doc(`${serverPaths.source(newsTable.name)}/${id}`)),
  );
  await deleteUnusedParts(db, nowMs);
}

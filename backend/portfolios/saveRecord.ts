import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Firestore, type Timestamp, type Transaction } from 'firebase-admin/firestore';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { publicationsPath } from '@/core/portfolios/limits';
import { portfolioPath, type Portfolio, type PortfolioRef } from '@/core/portfolios/portfolio';
import { portfolioQueries } from '@/core/portfolios/queries';
import { listingOf, publicNameOf } from '@/core/portfolios/record/listing';
import {
  RECORD_SCHEMA,
  recordPath,
  withNewerFields,
  type PortfolioRecord,
  type RecordFigures,
} from '@/core/portfolios/record/record';
import { recordSummaryOf, SUMMARISED_FIELDS } from '@/core/portfolios/record/summary';
import { isBanned, isOpenAccount, type User } from '@/core/user/user';
import { queryOf } from '../common/queries';
import { followsOf } from './followers';

export function isOutdated(stored: PortfolioRecord, seq: number, navsAtMs: number): boolean {
  return stored.schema !== RECORD_SCHEMA || stored.seq < seq || (stored.seq === seq && stored.navsAtMs < navsAtMs);
}

/** Frees a closed portfolio's place among its owner's live ones, and counts one that was published before the limit. */
function countAgainstLimit(db: Firestore, transaction: Transaction, { id, ownerId, status }: Portfolio<unknown>): void {
  const liveIds = status === 'live' ? FieldValue.arrayUnion(id) : FieldValue.arrayRemove(id);
  transaction.set(db.doc(publicationsPath(ownerId)), { liveIds }, { merge: true });
}

/**
 * Brings a record's name and listing up to date, with its figures if new ones are given, and says whether anything
 * changed. If two runs race, the newer log or NAVs win. A deleted owner's record is never recreated.
 */
export function saveRecord(db: Firestore, { id, ownerId }: PortfolioRef, computed?: RecordFigures): Promise<boolean> {
  const docPaths = [recordPath({ id, ownerId }), portfolioPath({ id, ownerId }), paths.user(ownerId)];
  return db.runTransaction(async (transaction) => {
    const [recordDoc, portfolioDoc, ownerDoc] = await transaction.getAll(...docPaths.map((path) => db.doc(path)));
    const stored = recordDoc.data() as PortfolioRecord | undefined;
    const portfolio = portfolioDoc.data() as Portfolio<unknown> | undefined;
    const owner = ownerDoc.data() as User<Timestamp> | undefined;
    const figures =
      computed && (!stored || isOutdated(stored, computed.seq, computed.navsAtMs))
        ? computed
        : stored && withNewerFields(stored);
    if (!figures || !portfolio || !isOpenAccount(owner)) return false;

    const isOwnerBanned = isBanned(owner.bannedUntil?.toMillis() ?? null, ownerDoc.readTime.toMillis());
    const followers = followsOf(db, portfolio).count();
    const record: PortfolioRecord = {
      ...stored,
      ...figures,
      ...{ id, ownerId, isPublic: portfolio.isPublic },
      ...publicNameOf(portfolio),
      ...listingOf(portfolio, figures, { displayName: owner.displayName, isBanned: isOwnerBanned }),
      followerCount: stored?.followerCount ?? (await transaction.get(followers)).data().count,
    };
    if (isDeepStrictEqual(record, stored)) return false;
    transaction.set(recordDoc.ref, record);
    if (record.isPublic && (record.status !== stored?.status || record.schema !== stored.schema))
      countAgainstLimit(db, transaction, portfolio);
    return true;
  });
}

/** The summary is on the owner's own document, so that a list of people costs no further reads. */
export function refreshSummary(db: Firestore, ownerId: string): Promise<void> {
  const records = queryOf(db, bindQuery(portfolioQueries.publicRecordsOf, { ownerId, isPublic: true }));
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(records.select(...SUMMARISED_FIELDS));
    const owner = await transaction.get(db.doc(paths.user(ownerId)));
    const recordSummary = recordSummaryOf(docs.map((doc) => doc.data()));
    if (isOpenAccount(owner.data()) && !isDeepStrictEqual(recordSummary, owner.get('recordSummary')))
      transaction.update(owner.ref, { recordSummary });
  });
}

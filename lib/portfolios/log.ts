import {
  doc,
  getDoc,
  runTransaction,
  serverTimestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore/lite';
import { shanghaiDateTime, shanghaiDay } from '@/core/common/dates';
import { quotaPath, UNUSED_QUOTA, withWrite, type Quota } from '@/core/community/quota';
import {
  MAX_ENTRIES_PER_DAY,
  MAX_LIVE_PUBLIC_PORTFOLIOS,
  nextPublicationAtMs,
  NO_PUBLICATIONS,
  publicationsPath,
  withPublication,
  type Publications,
} from '@/core/portfolios/limits';
import { isSameTarget, portfolioPath, type Portfolio } from '@/core/portfolios/portfolio';
import { nextLogEntry, rebalancePath, statusAfter, type Rebalance } from '@/core/portfolios/rebalance';
import { errorKindOf, WriteError } from '../common/errors';
import { withMillis } from '../common/firebase/timestamps';
import { overNetwork } from '../common/network';

/** A portfolio as its owner last saw it. */
export type PortfolioSnapshot = Omit<Portfolio<never>, 'createdAt' | 'baseValue' | 'backtest'>;

export type NewLogEntry = Pick<Rebalance<never>, 'after' | 'note'> & Pick<PortfolioSnapshot, 'isPublic'>;

/** Another device has changed the portfolio. The write can be made once its owner has seen the change. */
export class OutdatedError extends WriteError {
  constructor(readonly current: PortfolioSnapshot) {
    super((t) => t('portfolio.outdated'));
  }
}

/** Another device has published, closed or deleted the portfolio, so the write can never succeed. */
export class StatusChangedError extends WriteError {
  constructor(current: PortfolioSnapshot | null | undefined) {
    const change = !current ? 'deleted' : current.status === 'closed' ? 'closed' : 'published';
    super((t) => t(`portfolio.statusChanged.${change}`));
  }
}

/** A public portfolio counts towards its owner's five. A private one has only a quota. */
async function countPublication(
  db: Firestore,
  transaction: Transaction,
  draft: PortfolioSnapshot,
  isPublic: boolean,
): Promise<void> {
  const ref = doc(db, isPublic ? publicationsPath(draft.ownerId) : quotaPath(draft.ownerId, 'privatePortfolios'));
  const stored = (await transaction.get(ref)).data();
  if (isPublic) {
    const publications: Publications<unknown> = { ...NO_PUBLICATIONS, ...stored };
    transaction.set(ref, withPublication(publications, draft.id, serverTimestamp()));
  } else {
    const quota: Quota<unknown> = { ...UNUSED_QUOTA, ...stored };
    transaction.set(ref, withWrite(quota, 'privatePortfolios', portfolioPath(draft), serverTimestamp()));
  }
}

async function writeEntry(
  db: Firestore,
  transaction: Transaction,
  seen: PortfolioSnapshot,
  { isPublic, ...change }: NewLogEntry,
): Promise<void> {
  const entry = nextLogEntry(seen, change, serverTimestamp());
  const [portfolioRef, entryRef] = [portfolioPath(seen), rebalancePath(seen, entry.seq)].map((path) => doc(db, path));
  const [stored, taken] = await Promise.all([transaction.get(portfolioRef), transaction.get(entryRef)]);
  const current = stored.data() as PortfolioSnapshot | undefined;
  const logged = taken.data() as Rebalance<unknown> | undefined;
  const isDone = logged && isSameTarget(logged.after, entry.after) && logged.note === entry.note;
  if (isDone && current?.isPublic === isPublic) return;
  if (current?.status !== seen.status) throw new StatusChangedError(current);
  if (current.seq !== seen.seq || current.name !== seen.name || !isSameTarget(current.target, seen.target))
    throw new OutdatedError(current);
  if (seen.status === 'draft') await countPublication(db, transaction, seen, isPublic);
  transaction.set(entryRef, entry);
  transaction.update(portfolioRef, { status: statusAfter(entry), isPublic, seq: entry.seq, target: entry.after });
}

/** The rules cannot say which limit a write has met, so this looks. */
async function limitError(db: Firestore, seen: PortfolioSnapshot, isPublic: boolean): Promise<WriteError | null> {
  const read = async <Doc>(path: string): Promise<Doc> => withMillis<Doc>((await getDoc(doc(db, path))).data());
  if (seen.status !== 'draft') {
    if (seen.seq < MAX_ENTRIES_PER_DAY) return null;
    const { at } = await read<Rebalance<number>>(rebalancePath(seen, seen.seq + 1 - MAX_ENTRIES_PER_DAY));
    return shanghaiDay(at) < shanghaiDay(Date.now()) ? null : new WriteError((t) => t('portfolio.limit.entries'));
  }
  if (!isPublic) return null;
  const publications = {
    ...NO_PUBLICATIONS,
    ...(await read<Partial<Publications<number>>>(publicationsPath(seen.ownerId))),
  };
  const nextMs = nextPublicationAtMs(publications);
  if (nextMs !== null && nextMs > Date.now())
    return new WriteError((t) => t('portfolio.limit.publications', { time: shanghaiDateTime(nextMs) }));
  const isFull = publications.liveIds.length >= MAX_LIVE_PUBLIC_PORTFOLIOS;
  return isFull ? new WriteError((t) => t('portfolio.limit.live')) : null;
}

function rethrowUnlessDenied(error: unknown): void {
  if (errorKindOf(error) !== 'denied') throw error;
}

/** Publishes, rebalances or closes. Doing it again adds nothing, so a retry after a lost answer is safe. */
export function appendLogEntry(db: Firestore, seen: PortfolioSnapshot, entry: NewLogEntry): Promise<void> {
  const commit = (): Promise<void> => runTransaction(db, (transaction) => writeEntry(db, transaction, seen, entry));
  return overNetwork(() =>
    commit()
      .catch((error: unknown) => {
        // The rules deny a write that lost a race just as they deny one over a limit. A second try tells them apart.
        rethrowUnlessDenied(error);
        return commit();
      })
      .catch(async (error: unknown) => {
        rethrowUnlessDenied(error);
        throw (await limitError(db, seen, entry.isPublic)) ?? error;
      }),
  );
}

import { followPath, type Follow } from '@/core/user/follow';
import { fetchDoc, firebase } from '@/lib/common/firebase/firebase';
import { appendLogEntry, type NewLogEntry, type PortfolioSnapshot } from '@/lib/portfolios/log';
import { queryClient } from '@/lib/common/queries';
import { removeDoc, serverNow } from '@/lib/common/firebase/writes';
import { writeLimited } from '../common/limitedWrites';
import { actAs, userQueryKey, type Account } from '../user/session';
import { requireNoBlockedWord } from '../community/sendContent';
import type { PortfolioRecord } from '@/core/portfolios/record/record';

/** What a portfolio shows depends on who is looking, so all of it is kept under the viewer. */
export function portfoliosQueryKey(viewerId: string | undefined, ...part: string[]): string[] {
  return [...userQueryKey(viewerId, 'portfolios'), ...part];
}

export function refreshPortfolios(viewerId: string, ...part: string[]): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: portfoliosQueryKey(viewerId, ...part) });
}

/** Refreshes the screens even after an error, since the write may have gone through or met another device's. */
export async function changePortfolios(account: Account, change: () => Promise<void>): Promise<void> {
  await actAs(account, change).catch((error: unknown) => {
    void refreshPortfolios(account.uid);
    throw error;
  });
  await refreshPortfolios(account.uid);
}

export function addLogEntry(account: Account, seen: PortfolioSnapshot, entry: NewLogEntry): Promise<void> {
  return changePortfolios(account, async () => {
    const text = seen.status === 'draft' ? seen.name : entry.note;
    if (entry.isPublic && text !== null) await requireNoBlockedWord([text]);
    await appendLogEntry(firebase().db, seen, entry);
  });
}

export async function setFollowingPortfolio(account: Account, key: string, isFollowing: boolean): Promise<void> {
  const { uid } = account;
  const path = followPath(uid, 'portfolio', key);
  const follow: Follow<object> = { userId: uid, targetType: 'portfolio', targetId: key, createdAt: serverNow() };
  await actAs(account, async () => {
    // A follow from another device keeps its earlier date.
    if (!!(await fetchDoc(path)) === isFollowing) return;
    await (isFollowing ? writeLimited({ uid, kind: 'follows', docs: { [path]: follow } }) : removeDoc(path));
    // The server counts a moment later.
    queryClient.setQueryData<PortfolioRecord | null>(
      portfoliosQueryKey(uid, 'record', key),
      (record) => record && { ...record, followerCount: Math.max(0, record.followerCount + (isFollowing ? 1 : -1)) },
    );
  });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: userQueryKey(uid, path) }),
    refreshPortfolios(uid, 'list'),
  ]);
}

import { followPath, type Follow } from '@/core/user/follow';
import { currencyError } from '@/core/portfolios/mix';
import { portfolioPath, refOfKey, type Description, type PortfolioRef } from '@/core/portfolios/portfolio';
import { errorKindOf, WriteError } from '@/lib/common/errors';
import { fetchDoc, firebase } from '@/lib/common/firebase/firebase';
import { fetchIfVisible } from '@/lib/common/firebase/visibleDocs';
import { loadFundMarket } from '@/lib/market/resources';
import { editDraft, type DraftEdit } from '@/lib/portfolios/drafts';
import { appendLogEntry, StatusChangedError, type NewLogEntry, type PortfolioSnapshot } from '@/lib/portfolios/log';
import type { PublishedPortfolio } from '@/lib/portfolios/reads';
import { askForNotifications } from '@/lib/user/notifications';
import { backtestErrorText } from '@/locales/text/errors';
import { queryClient } from '@/lib/common/queries';
import { removeDoc, serverNow } from '@/lib/common/firebase/writes';
import { requireQuotaLeft, writeLimited } from '../common/limitedWrites';
import { actAs, userQueryKey, type Account } from '../user/session';
import { requireNoBlockedWord } from '../community/sendContent';

/** What a portfolio shows depends on who is looking, so all of it is kept under the viewer. */
export function portfoliosQueryKey(viewerId: string | undefined, ...part: string[]): string[] {
  return [...userQueryKey(viewerId, 'portfolios'), ...part];
}

export function refreshPortfolios(viewerId: string, ...part: string[]): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: portfoliosQueryKey(viewerId, ...part) });
}

/** A write that fails may yet have gone through, or have met another device's. */
function refreshAndRethrow(viewerId: string): (error: unknown) => never {
  return (error) => {
    void refreshPortfolios(viewerId);
    throw error;
  };
}

export async function changePortfolios(account: Account, change: () => Promise<void>): Promise<void> {
  await actAs(account, change).catch(refreshAndRethrow(account.uid));
  await refreshPortfolios(account.uid);
}

/** The rules would deny the write too, but cannot say that another device is why. */
async function requireStatus(
  ref: PortfolioRef,
  allowed: readonly (PortfolioSnapshot['status'] | undefined)[],
): Promise<void> {
  const current = await fetchIfVisible<PortfolioSnapshot>(portfolioPath(ref));
  if (!allowed.includes(current?.status)) throw new StatusChangedError(current);
}

async function requireOneCurrency(codes: readonly string[]): Promise<void> {
  const error = currencyError((await Promise.all(codes.map(loadFundMarket))).filter((market) => market !== null));
  if (error) throw new WriteError((t) => backtestErrorText(t, error));
}

function textsOf(description: Description | undefined): string[] {
  return description ? [description.strategy, description.audience] : [];
}

export function changeDraft(account: Account, draft: PortfolioRef, edit: DraftEdit): Promise<void> {
  return changePortfolios(account, () => requireStatus(draft, ['draft']).then(() => editDraft(draft, edit)));
}

export function deleteDraft(account: Account, draft: PortfolioRef): Promise<void> {
  return changePortfolios(account, () =>
    requireStatus(draft, ['draft', undefined]).then(() => removeDoc(portfolioPath(draft))),
  );
}

export function describePortfolio(account: Account, portfolio: PortfolioRef, description: Description): Promise<void> {
  return changePortfolios(account, async () => {
    await Promise.all([requireStatus(portfolio, ['draft', 'live']), requireNoBlockedWord(textsOf(description))]);
    const docs = { [portfolioPath(portfolio)]: { description } };
    await writeLimited({ uid: account.uid, kind: 'profile', docs, isUpdate: true });
  });
}

export function addLogEntry(account: Account, seen: PortfolioSnapshot, entry: NewLogEntry): Promise<void> {
  return changePortfolios(account, async () => {
    const texts = seen.status === 'draft' ? [seen.name, ...textsOf(seen.description)] : [entry.note ?? []].flat();
    await Promise.all([
      requireOneCurrency(Object.keys(entry.after)),
      requireNoBlockedWord(entry.isPublic ? texts : []),
    ]);
    try {
      await appendLogEntry(firebase().db, seen, entry);
    } catch (error) {
      if (seen.status === 'draft' && !entry.isPublic && errorKindOf(error) === 'denied')
        await requireQuotaLeft({ uid: account.uid, kind: 'privatePortfolios' });
      throw error;
    }
  });
}

export async function setFollowingPortfolio(account: Account, key: string, isFollowing: boolean): Promise<void> {
  const { uid } = account;
  const path = followPath(uid, 'portfolio', key);
  const follow: Follow<object> = { userId: uid, targetType: 'portfolio', targetId: key, createdAt: serverNow() };
  await actAs(account, async () => {
    // A follow from another device keeps its earlier date.
    if (!!(await fetchDoc(path)) === isFollowing) return;
    const ref = refOfKey(key);
    if (isFollowing && ref) await requireStatus(ref, ['live']);
    await (isFollowing ? writeLimited({ uid, kind: 'follows', docs: { [path]: follow } }) : removeDoc(path));
    // The server counts a moment later.
    queryClient.setQueryData<PublishedPortfolio | null>(portfoliosQueryKey(uid, 'record', key), (shown) => {
      const followerCount = Math.max(0, (shown?.record.followerCount ?? 0) + (isFollowing ? 1 : -1));
      return shown && { ...shown, record: { ...shown.record, followerCount } };
    });
  }).catch(refreshAndRethrow(uid));
  // The follow does not wait for the permission prompt, or depend on its answer.
  if (isFollowing) askForNotifications().catch(() => undefined);
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: userQueryKey(uid, path) }),
    refreshPortfolios(uid, 'list'),
  ]);
}

import { sellBrokenBy } from '@/core/ledger/accounting/oversell';
import type { TradePosting } from '@/core/ledger/accounting/posting';
import { linkedFundCodes, type ReplayInputs } from '@/core/ledger/accounting/replay';
import { isLegacy, sellsToUpgrade } from '@/core/ledger/accounting/upgrade';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { fundCodesOf, holdingKey, MAX_TRADES, unfundedBuys, type LedgerTrade } from '@/core/ledger/model/trade';
import type { CollectionItems } from '@/core/ledger/sync/collections';
import {
  isSameVersion,
  savedVersion,
  liveItems,
  deletedVersion,
  withChanges,
  type SyncedItem,
  type Version,
} from '@/core/ledger/sync/merge';
import type { CollectionName } from '@/core/ledger/sync/stored';
import { marketsByCode } from '@/core/market/dealing';
import { WriteError } from '@/lib/common/errors';
import { loadFundMarket } from '@/lib/market/resources';
import { oversellText } from '@/locales/text/trades';
import type { Account } from '../user/session';
import { dismissOverwrites, showStoredLedger, storeVersions, type StoredLedger } from './ledger';
import { replayPreview, replayStored } from './replays';

export type LedgerChanges = { [Name in CollectionName]?: readonly Version<CollectionItems[Name]>[] } & {
  /** The items as a form showed them. If one has changed since, nothing is stored. */
  shown?: readonly SyncedItem[];
};

/** A change that would leave a sell larger than the units held. `isOwn` when that sell is one of those being saved. */
export class OversellError extends WriteError {
  constructor(
    sell: Pick<TradePosting, 'trade' | 'sellableE2'>,
    readonly isOwn: boolean,
  ) {
    super((t) => oversellText(t, sell, isOwn));
  }
}

function requireUnchanged(stored: StoredLedger, shown: readonly SyncedItem[]): void {
  for (const item of shown) {
    const hasChanged = (now: Version<SyncedItem>): boolean =>
      now.item.id === item.id && !now.deleted && !isSameVersion(now, savedVersion(item));
    if (Object.values(stored).some(({ versions }) => versions.some(hasChanged)))
      throw new WriteError((t) => t('sync.changedMeanwhile'));
  }
}

/** A fund whose prices cannot be had, as when offline, is left out. Its trades are checked once they arrive. */
export async function loadReplayInputs(
  trades: readonly LedgerTrade[],
  accounts: readonly LedgerAccount[],
  codes = fundCodesOf(trades),
): Promise<ReplayInputs> {
  return { trades, accounts, markets: marketsByCode(await Promise.all(codes.map(loadFundMarket))) };
}

function requireNoOversell(changes: readonly Version<LedgerTrade>[], before: ReplayInputs, after: ReplayInputs): void {
  const broken = sellBrokenBy(changes, before, after.accounts, {
    replayBefore: replayStored,
    replayAfter: replayPreview,
  });
  if (broken)
    throw new OversellError(
      broken,
      changes.some(({ item }) => item.id === broken.trade.id),
    );
  // Even without prices, a sell of a fund that was never bought is wrong.
  for (const trade of liveItems(changes).filter(
    ({ type, fundCode }) => type === 'sell' && !after.markets.has(fundCode),
  ))
    if (!after.trades.some((other) => other.type === 'buy' && holdingKey(other) === holdingKey(trade)))
      throw new OversellError({ trade, sellableE2: 0 }, true);
}

/** The one way into the ledger. Every add, edit, delete, import and undo is replayed first, and may be refused. */
export async function commitLedger({ uid }: Account, changes: LedgerChanges): Promise<void> {
  const { trades: tradeChanges = [], accounts: accountChanges = [], plans = [], shown = [] } = changes;
  const stored = await showStoredLedger(uid);
  requireUnchanged(stored, shown);
  const [trades, accounts] = [liveItems(stored.trades.versions), liveItems(stored.accounts.versions)];
  const after = { trades: withChanges(trades, tradeChanges), accounts: withChanges(accounts, accountChanges) };
  if (after.trades.length > Math.max(MAX_TRADES, trades.length)) throw new WriteError((t) => t('error.tooManyTrades'));

  // Moving a trade changes two funds, and a new discount changes the units of all its account's funds.
  const [tradeIds, accountIds] = [tradeChanges, accountChanges].map((each) => new Set(each.map(({ item }) => item.id)));
  const touched = trades.filter(({ id, accountId }) => tradeIds.has(id) || accountIds.has(accountId));
  const changed = liveItems(tradeChanges);
  const codes = linkedFundCodes([...trades, ...changed], fundCodesOf([...touched, ...changed]));
  const before = await loadReplayInputs(trades, accounts, codes);
  const [oldBefore, oldAfter] = [trades, after.trades].map((each) => each.filter(isLegacy));
  const upgrades = [...before.markets.values()].flatMap((market) => sellsToUpgrade(oldBefore, oldAfter, market));
  requireNoOversell(
    tradeChanges,
    { ...before, trades: withChanges(trades, upgrades.map(savedVersion)) },
    { ...before, ...after },
  );

  const unfunded = unfundedBuys(after.trades, tradeIds);

  await storeVersions(uid, 'accounts', accountChanges);
  await storeVersions(uid, 'trades', [...tradeChanges, ...upgrades.map(savedVersion), ...unfunded.map(deletedVersion)]);
  await storeVersions(uid, 'plans', plans);
}

/** Gives up edits that another device overwrote. If one had turned a sell into a switch, its buy goes with it. */
export async function acceptOverwrites(account: Account, name: CollectionName, ids: readonly string[]): Promise<void> {
  const trades = liveItems((await showStoredLedger(account.uid)).trades.versions);
  await storeVersions(account.uid, 'trades', unfundedBuys(trades, new Set(ids)).map(deletedVersion));
  await dismissOverwrites(account, name, ids);
}

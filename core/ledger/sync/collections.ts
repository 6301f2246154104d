import { DEFAULT_ACCOUNT_ID, MAX_ACCOUNTS, type LedgerAccount } from '../model/account';
import type { Version } from './merge';
import { MAX_PLANS, type RegularPlan } from '../plans/plan';
import { flag, type SyncedCollection, type CollectionName, type Flag } from './stored';
import { MAX_TRADES, type LedgerTrade, type TradeType } from '../model/trade';

export interface CollectionItems {
  accounts: LedgerAccount;
  trades: LedgerTrade;
  plans: RegularPlan;
}

type RareFields = Pick<LedgerTrade, 'boughtOn' | 'isSellAll' | 'isAdjustment' | 'dividendChoice' | 'switchId'>;

/** The first stored format ends at `deleted`, and that of 0.2.1 at `importedAt`. */
type TradeTuple = [
  id: string,
  fundCode: string,
  type: TradeType,
  date: string,
  afterCutoff: Flag,
  amount: number | null,
  units: number | null,
  nav: number | null,
  fee: number | null,
  createdAt: number,
  deleted: Flag,
  accountId?: string,
  isOpening?: Flag,
  importedAt?: number,
  schema?: LedgerTrade['schema'] | 0,
  rare?: RareFields,
];

const trades: SyncedCollection<LedgerTrade> = {
  name: 'trades',
  maxItems: MAX_TRADES,
  pack({ item, deleted }): TradeTuple {
    const { id, fundCode, type, date, afterCutoff, amount, units, nav, fee, createdAt } = item;
    const first = [id, fundCode, type, date, flag(afterCutoff), amount, units, nav, fee, createdAt] as const;
    const { boughtOn, isSellAll, isAdjustment, dividendChoice, switchId } = item;
    const rare = { boughtOn, isSellAll, isAdjustment, dividendChoice, switchId };
    return [
      ...first,
      flag(deleted),
      item.accountId,
      flag(item.isOpening),
      item.importedAt ?? 0,
      item.schema ?? 0,
      rare,
    ];
  },
  unpack(packed) {
    const tuple = packed as TradeTuple;
    const [id, fundCode, type, date, afterCutoff, amount, units, nav, fee, createdAt, deleted] = tuple;
    const item = {
      id,
      fundCode,
      type,
      date,
      afterCutoff: afterCutoff === 1,
      amount,
      units,
      nav,
      fee,
      createdAt,
      accountId: tuple[11] ?? DEFAULT_ACCOUNT_ID,
      isOpening: tuple[12] === 1 || undefined,
      importedAt: tuple[13] || undefined,
      schema: tuple[14] || undefined,
      boughtOn: tuple[15]?.boughtOn,
      isSellAll: tuple[15]?.isSellAll,
      isAdjustment: tuple[15]?.isAdjustment,
      dividendChoice: tuple[15]?.dividendChoice,
      switchId: tuple[15]?.switchId,
    };
    return { item, deleted: deleted === 1 };
  },
  // Or a few large imports, each undone, would fill the device.
  leavesNoTrace: (trade) => trade.importedAt !== undefined,
  defaults: { accountId: DEFAULT_ACCOUNT_ID },
};

/** A collection of a few items is stored as they are. */
function smallCollection<Item>(name: CollectionName, maxItems: number): SyncedCollection<Item> {
  return {
    name,
    maxItems,
    pack: ({ item, deleted }) => ({ item, deleted }),
    unpack: (packed) => packed as Version<Item>,
  };
}

/** In the order that they sync, so that a plan never drafts an instalment whose trade is still on its way. */
export const COLLECTIONS: { [Name in CollectionName]: SyncedCollection<CollectionItems[Name]> } = {
  accounts: { ...smallCollection<LedgerAccount>('accounts', MAX_ACCOUNTS - 1), uncountedId: DEFAULT_ACCOUNT_ID },
  trades,
  plans: smallCollection('plans', MAX_PLANS),
};

import { shortHash } from '../../common/documents/shortHash';
import type { SyncedItem, Version } from '../sync/merge';

/** Every ledger has this account, and a trade stored without one belongs to it. */
export const DEFAULT_ACCOUNT_ID = 'default';

export const MAX_ACCOUNTS = 20;
export const MAX_ACCOUNT_NAME_LENGTH = 30;

/** A platform on which the user holds funds. */
export interface LedgerAccount extends SyncedItem {
  /** Empty for the default account until the user names it. */
  name: string;
  /** The share of a fund's list buying rate that the platform charges. A tenth if absent. */
  buyFeeShareBp?: number;
  /** Its target, if it has one: a mix as `000001:6000,000002:4000` in basis points, or else a live portfolio's key. */
  targetMix?: string;
  targetPortfolio?: string;
  targetSinceMs?: number;
}

/** What the screens call the unnamed default account and the combined view, in each language. */
const DEFAULT_NAME_KEYS = ['default', '默认账户'];
const COMBINED_NAME_KEYS = ['allaccounts', '全部账户'];

/** A trade is in the default account when nobody named its platform, so it may be any account's. */
export function mayShareAccount(
  { accountId: one }: { accountId: string },
  { accountId: other }: { accountId: string },
): boolean {
  return one === other || one === DEFAULT_ACCOUNT_ID || other === DEFAULT_ACCOUNT_ID;
}

export function tidyName(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** "Ant Fortune" and "ant fortune" are one platform. */
function nameKey(name: string): string {
  return name.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

export function accountNamed(accounts: readonly LedgerAccount[], name: string): LedgerAccount | undefined {
  const key = nameKey(name);
  const isDefault = ({ id }: LedgerAccount): boolean => id === DEFAULT_ACCOUNT_ID && isReservedName(name);
  return accounts.find((account) => nameKey(account.name) === key) ?? accounts.find(isDefault);
}

/** An account of such a name would pass for the default account, or for the total. */
export function isReservedName(name: string): boolean {
  return [...DEFAULT_NAME_KEYS, ...COMBINED_NAME_KEYS].includes(nameKey(name));
}

/** The account that was made under this name, whatever it is called now. */
export function accountFirstNamed(accounts: readonly LedgerAccount[], name: string): LedgerAccount | undefined {
  return accounts.find((account) => account.id === shortHash(nameKey(name)));
}

/** Its id comes from its name, so that two devices which both add a platform make one account. */
export function newAccount(name: string, others: readonly LedgerAccount[], nowMs: number): LedgerAccount {
  let id = shortHash(nameKey(name));
  while (others.some((other) => other.id === id)) id = shortHash(id);
  return { id, name, createdAt: nowMs };
}

/**
 * The accounts to show, the default first. One that is in use stays, even if another device deleted it meanwhile or
 * its name has not arrived yet.
 */
export function shownAccounts(
  stored: readonly Version<LedgerAccount>[],
  usedIds: ReadonlySet<string>,
): LedgerAccount[] {
  const known = stored.filter(({ item, deleted }) => !deleted || usedIds.has(item.id)).map(({ item }) => item);
  const unnamed = [...new Set([DEFAULT_ACCOUNT_ID, ...usedIds])]
    .filter((id) => !known.some((account) => account.id === id))
    .map((id) => ({ id, name: id === DEFAULT_ACCOUNT_ID ? '' : id, createdAt: 0 }));
  const isDefault = ({ id }: LedgerAccount): number => Number(id === DEFAULT_ACCOUNT_ID);
  return [...known, ...unnamed].sort(
    (a, b) => isDefault(b) - isDefault(a) || a.createdAt - b.createdAt || (a.name < b.name ? -1 : 1),
  );
}

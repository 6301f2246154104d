import { groupBy } from '../../../common/collections/groupBy';
import { shortHash } from '../../../common/documents/shortHash';
import { matchTrades, type MatchedLedger } from '../../matching/matchTrades';
import { accountFirstNamed, accountNamed, MAX_ACCOUNTS, newAccount, type LedgerAccount } from '../../model/account';
import { refuse, tradesOf, unsettled, type Entry } from './entries';

const MAX_SAMPLED_ROWS = 100;

/** The account that already has over half of the rows that name none, so that a file is not imported beside itself. */
export function accountWithMost(entries: readonly Entry[], ledger: MatchedLedger): string | undefined {
  const unnamed = unsettled(entries).filter(({ row }) => row.accountName === '');
  const step = Math.ceil(unnamed.length / MAX_SAMPLED_ROWS);
  const sample = tradesOf(unnamed.filter((_, place) => place % step === 0));
  const dates = new Set(sample.map(({ date }) => date));
  const trades = ledger.trades.filter(({ date }) => dates.has(date));
  const matches = [...matchTrades(sample, { ...ledger, trades, markets: new Map() }).values()];
  return [...groupBy(matches, ({ trade }) => trade.accountId)].find(([, own]) => 2 * own.length > sample.length)?.[0];
}

/** Gives each row the account that it names, or else `unnamedId`. Returns the accounts that this adds. */
export function assignAccounts(
  entries: readonly Entry[],
  stored: readonly LedgerAccount[],
  unnamedId: string,
  nowMs: number,
): LedgerAccount[] {
  const accounts = [...stored];
  groupBy(entries, ({ row }) => row.accountName).forEach((own, name) => {
    let id = name ? (accountNamed(accounts, name) ?? accountFirstNamed(accounts, name))?.id : unnamedId;
    if (!id && accounts.length < MAX_ACCOUNTS) {
      const added = newAccount(name, accounts, nowMs);
      accounts.push(added);
      id = added.id;
    }
    for (const entry of own)
      if (id) entry.trade.accountId = id;
      else refuse(entry, { of: 'row', reason: 'tooManyAccounts' });
  });
  return accounts.slice(stored.length);
}

/** An id comes from its row's content and how many alike came before, so two devices that import one file agree. */
export function newIdGenerator(): (content: string) => string {
  const counts = new Map<string, number>();
  return (content) => {
    const hash = shortHash(content);
    const count = counts.get(hash) ?? 0;
    counts.set(hash, count + 1);
    return `${hash}_${count}`;
  };
}

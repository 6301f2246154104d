import { groupBy } from '../../common/collections/groupBy';
import { latestDate, type IsoDate } from '../../common/dates';
import { sum } from '../../common/math/sum';
import type { FundMarket } from '../../market/dealing';
import type { Statement } from '../import/read/statement';
import { pricedTerms } from '../import/review/pricing';
import { accountFirstNamed, accountNamed, type LedgerAccount } from '../model/account';
import type { PlatformFigure } from './platformCheck';

export interface FileFigures {
  byCode: Map<string, PlatformFigure>;
  date: IsoDate | null;
}

/**
 * One account's figures in a file of holdings. They are the rows that name that account, or if none does, those that
 * name none of the ledger's other accounts.
 */
export function figuresInFile(
  { trades }: Statement,
  accountId: string,
  accounts: readonly LedgerAccount[],
  markets: ReadonlyMap<string, FundMarket>,
): FileFigures {
  const accountIdOf = (name: string): string | undefined =>
    name ? (accountNamed(accounts, name) ?? accountFirstNamed(accounts, name))?.id : undefined;
  const byAccount = groupBy(
    trades.filter(({ terms }) => terms.isOpening),
    ({ accountName }) => accountIdOf(accountName),
  );
  const rows = byAccount.get(accountId) ?? byAccount.get(undefined) ?? [];
  const measure = rows.every(({ terms }) => terms.units) ? 'units' : 'value';
  const figures = [...groupBy(rows, ({ terms }) => terms.fundCode)].map(([code, own]): [string, PlatformFigure] => {
    const market = markets.get(code);
    const costFen = sum(own, (row) => {
      const priced = market && pricedTerms(row, market, { marketDate: null, isExport: false });
      return typeof priced === 'object' ? (priced.amount ?? 0) : 0;
    });
    const size = sum(
      own,
      ({ terms, figures: { value } }) => (measure === 'units' ? terms.units : value || terms.amount) ?? 0,
    );
    return [code, { measure, size, costFen: costFen || undefined }];
  });
  return {
    byCode: new Map(figures),
    date: latestDate(rows.map(({ dateOf, terms }) => (dateOf === 'none' ? null : terms.date))),
  };
}

import { readFile, stat } from 'node:fs/promises';
import { fundsTable } from '@/backend/market/feed/tables';
import { ImportLog } from '@/backend/market/import/importLog';
import { currentRows } from '@/backend/market/sources/tableRows';
import { isoDate, shanghaiDate } from '@/core/common/dates';
import { E2 } from '@/core/common/money';
import { nameLookupOfFunds, type NameLookup } from '@/core/funds/catalogue/nameLookup';
import { replay } from '@/core/ledger/accounting/replay';
import { readStatement, type Statement } from '@/core/ledger/import/read/statement';
import { reviewOf, type ImportReview } from '@/core/ledger/import/review/review';
import { FileError } from '@/core/ledger/import/sheet';
import { shownAccounts } from '@/core/ledger/model/account';
import { MAX_TRADES, type LedgerTrade } from '@/core/ledger/model/trade';
import { ledgerOf, type Holding } from '@/core/ledger/reports/holdings';
import { withChanges } from '@/core/ledger/sync/merge';
import { marketsByCode } from '@/core/market/dealing';
import { sheetsOf } from '@/lib/ledger/readFile';
import { askedQuestion, rowQuestionText } from '@/locales/text/importQuestions';
import { fileErrorText, rowErrorText, unreadText, warningText } from '@/locales/text/importing';
import { typedPath } from '../common/folders';
import { importTable } from '../market/importInMemory';
import { withFeed } from './feedFolder';
import { findMarket } from './funds';
import { ledgerOptionsOf, optionFor, optionForRows, type LedgerOptions } from './ledgerOptions';
import { t } from './options';

export { LEDGER_USAGE } from './ledgerOptions';

/** The funds table's bad rows are reported later, with the NAVs. */
function loadNames(feed: string | undefined): Promise<NameLookup> {
  return withFeed(feed, async ({ today, readFiles }) => {
    const rows = importTable(fundsTable, await readFiles([fundsTable]), today, new ImportLog());
    return nameLookupOfFunds(currentRows(fundsTable, rows));
  });
}

async function statementOf(file: string, { answers, feed }: LedgerOptions): Promise<Statement> {
  try {
    const sheets = await sheetsOf({ name: file, size: (await stat(file)).size, bytes: () => readFile(file) });
    const today = shanghaiDate(Date.now());
    const first = readStatement(sheets, answers, today);
    const statement = first.needsNames ? readStatement(sheets, answers, today, await loadNames(feed)) : first;
    if (!statement.question) return statement;
    const { text, options } = askedQuestion(t, statement.question, statement.layout);
    throw new Error([text, ...options.map(({ label, answer }) => `  ${optionFor(answer)}  (${label})`)].join('\n'));
  } catch (error) {
    throw error instanceof FileError ? new Error(fileErrorText(t, error)) : error;
  }
}

/** What the app's preview would point out. */
function remarksOn(statement: Statement, { rows, questions }: ImportReview): string[] {
  const count = rows.filter(({ status }) => status === 'passedOver').length;
  return [
    unreadText(t, statement),
    count > 0 ? t('importing.passedOverCount', { count }) : '',
    ...rows.map((row) =>
      row.status === 'new' && row.warning ? `Line ${row.line.number}. ${warningText(t, row.warning)}.` : '',
    ),
    ...questions.map((question) => `${rowQuestionText(t, question)}\n  ${optionForRows(question)}`),
  ].filter(Boolean);
}

function holdingFigures(holding: Holding): object {
  const whole = (hundredths: number | null): number | null => hundredths && hundredths / E2;
  return {
    units: whole(holding.unitsE2),
    cost: whole(holding.costFen),
    marketValue: whole(holding.marketValueFen),
    profit: whole(holding.profitFen),
    cashDividends: whole(holding.cashDividendsFen),
    fees: whole(holding.feesFen),
    mostInvested: whole(holding.mostInvestedFen),
  };
}

export async function ledger(args: string[]): Promise<object> {
  const options = ledgerOptionsOf(args);
  const { files, feed, reinvestedCodes } = options;
  const statements = await Promise.all(files.map((file) => statementOf(typedPath(file), options)));
  const found = await findMarket(feed, [...new Set(statements.flatMap(({ fundCodes }) => fundCodes))]);
  const markets = marketsByCode(found.markets.map((market) => ({ ...market, estimate: undefined })));

  let trades: LedgerTrade[] = [];
  const accounts = shownAccounts([], new Set());
  const refused = statements.flatMap((statement, place) => {
    const review = reviewOf(statement, {
      trades,
      accounts,
      markets,
      nowMs: Date.now() + place * MAX_TRADES,
      marketDate: found.marketDay > 0 ? isoDate(found.marketDay) : null,
      wasReinvested: ({ fundCode }) => reinvestedCodes.includes(fundCode) || undefined,
    });
    trades = withChanges(trades, review.updates).concat(review.trades);
    accounts.push(...review.accounts);
    for (const remark of remarksOn(statement, review)) console.error(remark);
    const source = files.length > 1 && { file: files[place] };
    return review.rows.flatMap((row) =>
      row.status === 'refused' ? { ...source, row: row.line.number, reason: rowErrorText(t, row.error) } : [],
    );
  });

  const { holdings } = ledgerOf(trades, replay({ trades, accounts, markets }), markets);
  return {
    holdings: Object.fromEntries(holdings.map((holding) => [holding.fund.code, holdingFigures(holding)])),
    refused,
  };
}

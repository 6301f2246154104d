import { nameLookupOfFunds } from '@/core/funds/catalogue/nameLookup';
import { readStatement } from '@/core/ledger/import/read/statement';
import { reviewOf } from '@/core/ledger/import/review/review';
import { shownAccounts } from '@/core/ledger/model/account';
import { withChanges } from '@/core/ledger/sync/merge';
import { marketsByCode } from '@/core/market/dealing';
import { sheetsOf } from '@/lib/ledger/readFile';
import { rowErrorText } from '@/locales/text/importing';
import { createTranslator } from '@/locales/translator';

const { t } = createTranslator('en');

/** A file's bytes or text through the whole import, into an empty ledger unless `into` is one. */
export async function imported(content, markets, { answers = {}, into = {}, nowMs = 1e12 } = {}) {
  const bytes = Buffer.from(content);
  const sheets = await sheetsOf({ name: 'file', size: bytes.length, bytes: async () => bytes });
  const statement = readStatement(sheets, answers, '2025-01-01', nameLookupOfFunds(markets.map(({ fund }) => fund)));
  const before = { trades: [], accounts: shownAccounts([], new Set()), marketDate: null, ...into };
  const review = reviewOf(statement, { ...before, markets: marketsByCode(markets), nowMs });
  return {
    ...review,
    statement,
    question: statement.question,
    statuses: review.rows.map((row) => row.status),
    reasons: review.rows.flatMap(({ line, error }) => (error ? `${line.number}: ${rowErrorText(t, error)}` : [])),
    ledger: {
      trades: [...withChanges(before.trades, review.updates), ...review.trades],
      accounts: [...before.accounts, ...review.accounts],
      plans: [],
    },
  };
}

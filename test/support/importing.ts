import { DEFAULT_ACCOUNT_ID, shownAccounts } from '@/core/ledger/model/account';
import { readSheets } from '@/core/ledger/import/read/reading';
import { reviewOf } from '@/core/ledger/import/review/review';
import { sheetsOf } from '@/lib/ledger/readFile';
import { rowErrorText } from '@/locales/text/importing';
import { createTranslator } from '@/locales/translator';
import { marketsByCode } from '@/core/market/dealing';

const { t } = createTranslator('en');

/** A file's bytes or text through the whole import, into an empty ledger unless `into` is one. */
export async function imported(content, markets, { answers = {}, into = {}, nowMs = 1e12 } = {}) {
  const bytes = Buffer.from(content);
  const sheets = await sheetsOf({ name: 'file', size: bytes.length, bytes: async () => bytes });
  const reading = readSheets(sheets, answers, '2025-01-01');
  const before = { trades: [], accounts: shownAccounts([], new Set()), accountId: DEFAULT_ACCOUNT_ID, ...into };
  const review = reviewOf(reading, { ...before, markets: marketsByCode(markets), nowMs });
  return {
    ...review,
    reading,
    question: reading.question,
    statuses: review.rows.map((row) => row.status),
    reasons: review.rows.flatMap(({ line, error }) => (error ? `${line.number}: ${rowErrorText(t, error)}` : [])),
    ledger: {
      trades: [...before.trades, ...review.trades],
      accounts: [...before.accounts, ...review.accounts],
      plans: [],
    },
  };
}

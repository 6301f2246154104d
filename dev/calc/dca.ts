import { parseArgs } from 'node:util';
import { FREQUENCIES, runDca } from '@/core/portfolios/dca/dca';
import { readNumber } from '@/core/ledger/model/entryNumbers';
import { isFundCode } from '@/core/funds/fund';
import { E2 } from '@/core/common/money';
import { dcaErrorText } from '@/locales/text/errors';
import { loadFunds } from './funds';
import { dateOf, oneOf, t, TEXT } from './options';

export const DCA_USAGE = `dca CODE --amount YUAN --every ${FREQUENCIES.join('|')} --from DATE --to DATE`;

export async function dca(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { amount: TEXT, every: TEXT, from: TEXT, to: TEXT, feed: TEXT },
  });
  if (positionals.length !== 1 || !isFundCode(positionals[0])) throw new Error('dca takes one six-digit fund code.');
  const amountFen = readNumber('amount', values.amount ?? '') ?? 'required';
  if (typeof amountFen === 'string') throw new Error(`--amount: ${t(`error.${amountFen}`, { decimals: 2 })}`);
  const plan = {
    amountFen,
    every: oneOf('--every', FREQUENCIES, values.every),
    from: dateOf('--from', values.from),
    to: dateOf('--to', values.to),
  };

  const [market] = await loadFunds(values.feed, positionals);
  const { dca: result, error } = runDca(plan, market);
  if (error) throw new Error(dcaErrorText(t, error));
  return {
    buys: result.buyDays.length,
    invested: result.investedFen / E2,
    finalValue: result.finalValueFen / E2,
    return: result.return,
    irr: result.irr,
    worstReturn: result.worstReturn,
    afterFees: result.afterFees.return,
  };
}

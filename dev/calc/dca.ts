import { parseArgs } from 'node:util';
import { FREQUENCIES, runDca } from '@/core/portfolios/dca/dca';
import { DCA_BASES } from '@/core/portfolios/dca/dcaEntry';
import { readNumber } from '@/core/ledger/model/entryNumbers';
import { isFundCode } from '@/core/funds/fund';
import { E2 } from '@/core/common/money';
import { dcaErrorText } from '@/locales/text/errors';
import { loadFunds } from './funds';
import { dateOf, oneOf, t, TEXT } from './options';
import { loadPePercentiles } from './valuationIndex';

export const DCA_USAGE = `dca CODE --amount YUAN --every ${FREQUENCIES.join('|')} --from DATE --to DATE [--by valuation [--index CODE]]`;

export async function dca(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { amount: TEXT, every: TEXT, from: TEXT, to: TEXT, by: TEXT, index: TEXT, feed: TEXT },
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

  const isByValuation = oneOf('--by', DCA_BASES, values.by ?? 'amount') === 'valuation';
  if (values.index !== undefined && !isByValuation) throw new Error('--index goes with --by valuation.');

  const [market] = await loadFunds(values.feed, positionals);
  const pePercentiles = isByValuation ? await loadPePercentiles(values.feed, positionals[0], values.index) : undefined;
  const { dca: result, error } = runDca(plan, market, pePercentiles);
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

import { parseArgs } from 'node:util';
import { isFundCode } from '@/core/funds/fund';
import { REBALANCE_RULES, runBacktest, testableFund } from '@/core/portfolios/backtest/backtest';
import type { PortfolioPosition } from '@/core/portfolios/mix';
import { afterFeesOf } from '@/core/portfolios/simulation/afterFees';
import { readTypedNumber } from '@/core/common/typedNumber';
import { backtestErrorText } from '@/locales/text/errors';
import { loadFunds } from './funds';
import { dateOf, oneOf, t, TEXT } from './options';

export const BACKTEST_USAGE = `backtest CODE:60 CODE:40 --from DATE --to DATE [--rebalance ${REBALANCE_RULES.join('|')}]`;

function positionOf(argument: string): PortfolioPosition {
  const [fundCode, percent = '', ...extra] = argument.split(':');
  const weight = readTypedNumber(percent, 2, 'percent').scaled;
  if (isFundCode(fundCode) && weight !== undefined && extra.length === 0) return { fundCode, weight };
  throw new Error(
    `"${argument}" is not a six-digit fund code and a percentage with up to two decimals, as in 000001:60.`,
  );
}

export async function backtest(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { from: TEXT, to: TEXT, rebalance: TEXT, feed: TEXT },
  });
  const request = {
    mix: positionals.map(positionOf),
    from: dateOf('--from', values.from),
    to: dateOf('--to', values.to),
    rebalance: oneOf('--rebalance', REBALANCE_RULES, values.rebalance ?? 'none'),
  };
  const markets = await loadFunds(
    values.feed,
    request.mix.map((position) => position.fundCode),
  );
  const outcome = runBacktest(
    request,
    markets.map(({ fund, calendar }) => testableFund(fund, calendar)),
  );
  if (outcome.error) throw new Error(backtestErrorText(t, outcome.error));
  const { return: afterFees, feesPaid, turnover, codesWithoutFees } = afterFeesOf(outcome.backtest);
  return { ...outcome.backtest.performance, afterFees, feesPaid, turnover, codesWithoutFees };
}

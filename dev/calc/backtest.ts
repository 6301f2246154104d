import { parseArgs } from 'node:util';
import { isIsoDate, type IsoDate } from '@/core/dates';
import { isFundCode } from '@/core/market/fund';
import type { Performance } from '@/core/market/risk';
import { REBALANCE_RULES, runBacktest, testableFund } from '@/core/portfolio/backtest';
import type { PortfolioPosition } from '@/core/portfolio/mix';
import { readTypedNumber } from '@/core/typedNumber';
import { backtestProblemText } from '@/locales/problems';
import { createTranslator } from '@/locales/translator';
import { SAMPLE_FEED, typedPath } from '../folders';
import { loadFunds } from './market';

export const BACKTEST_USAGE = `backtest CODE:60 CODE:40 --from DATE --to DATE [--rebalance ${REBALANCE_RULES.join('|')}]`;

function positionOf(argument: string): PortfolioPosition {
  const [fundCode, percent = '', ...extra] = argument.split(':');
  const weight = readTypedNumber(percent, 2).scaled;
  if (isFundCode(fundCode) && weight !== undefined && extra.length === 0) return { fundCode, weight };
  throw new Error(
    `"${argument}" is not a six-digit fund code and a percentage with up to two decimals, as in 000001:60.`,
  );
}

function dateOf(option: string, value: string | undefined): IsoDate {
  if (value !== undefined && isIsoDate(value)) return value;
  throw new Error(`--${option} needs a date in the form YYYY-MM-DD.`);
}

export async function backtest(args: string[]): Promise<Performance> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { from: text, to: text, rebalance: text, feed: text },
  });
  const rebalance = REBALANCE_RULES.find((rule) => rule === (values.rebalance ?? 'none'));
  if (!rebalance) throw new Error(`--rebalance is one of ${REBALANCE_RULES.join(', ')}.`);
  const request = {
    mix: positionals.map(positionOf),
    from: dateOf('from', values.from),
    to: dateOf('to', values.to),
    rebalance,
  };

  const { calendar, funds } = await loadFunds(
    typedPath(values.feed ?? SAMPLE_FEED),
    request.mix.map((position) => position.fundCode),
  );
  const outcome = runBacktest(
    request,
    funds.map((fund) => testableFund(fund, calendar)),
  );
  if (outcome.problem) throw new Error(backtestProblemText(createTranslator('en').t, outcome.problem));
  return outcome.backtest.performance;
}

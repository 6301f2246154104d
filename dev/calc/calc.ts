import { backtest, BACKTEST_USAGE } from './backtest';
import { dca, DCA_USAGE } from './dca';
import { ledger, LEDGER_USAGE } from './ledger';
import { market, MARKET_USAGE } from './market';
import { record, RECORD_USAGE } from './record';
import { search, SEARCH_USAGE } from './search';

const COMMANDS = new Map<string, { usage: string; run: (args: string[]) => Promise<object> }>([
  ['backtest', { usage: BACKTEST_USAGE, run: backtest }],
  ['dca', { usage: DCA_USAGE, run: dca }],
  ['record', { usage: RECORD_USAGE, run: record }],
  ['market', { usage: MARKET_USAGE, run: market }],
  ['ledger', { usage: LEDGER_USAGE, run: ledger }],
  ['search', { usage: SEARCH_USAGE, run: search }],
]);

/** The figures that `npm run calc` prints for these arguments. */
export async function calc([name, ...args]: string[]): Promise<object> {
  const command = COMMANDS.get(name);
  if (!command) {
    throw new Error(
      [...COMMANDS.values()].map(({ usage }) => `Usage: npm run -s calc -- ${usage} [--feed DIR]`).join('\n'),
    );
  }
  return command.run(args);
}

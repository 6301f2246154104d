import { runCommand } from '@/backend/commands/run';
import { backtest, BACKTEST_USAGE } from './backtest';
import { dca, DCA_USAGE } from './dca';
import { ledger, LEDGER_USAGE } from './ledger';
import { market, MARKET_USAGE } from './market';

const COMMANDS = new Map<string, { usage: string; run: (args: string[]) => Promise<object> }>([
  ['backtest', { usage: BACKTEST_USAGE, run: backtest }],
  ['dca', { usage: DCA_USAGE, run: dca }],
  ['market', { usage: MARKET_USAGE, run: market }],
  ['ledger', { usage: LEDGER_USAGE, run: ledger }],
]);

runCommand(async () => {
  const [name, ...args] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command) {
    throw new Error(
      [...COMMANDS.values()].map(({ usage }) => `Usage: npm run -s calc -- ${usage} [--feed DIR]`).join('\n'),
    );
  }
  console.log(JSON.stringify(await command.run(args), null, 2));
});

import { runCommand } from '../cli';
import { backtest, BACKTEST_USAGE } from './backtest';

const COMMANDS = new Map([['backtest', { usage: BACKTEST_USAGE, run: backtest }]]);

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

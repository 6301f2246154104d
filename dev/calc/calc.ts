interface Command {
  usage: string;
  run: (args: string[]) => Promise<object>;
}

/** A command is loaded only when it is asked for, since loading them all takes longer than most take to run. */
const COMMANDS = new Map<string, () => Promise<Command>>([
  ['backtest', () => import('./backtest').then(({ BACKTEST_USAGE: usage, backtest: run }) => ({ usage, run }))],
  ['dca', () => import('./dca').then(({ DCA_USAGE: usage, dca: run }) => ({ usage, run }))],
  ['record', () => import('./record').then(({ RECORD_USAGE: usage, record: run }) => ({ usage, run }))],
  ['market', () => import('./market').then(({ MARKET_USAGE: usage, market: run }) => ({ usage, run }))],
  ['ledger', () => import('./ledger').then(({ LEDGER_USAGE: usage, ledger: run }) => ({ usage, run }))],
  ['fund', () => import('./fund').then(({ FUND_USAGE: usage, fund: run }) => ({ usage, run }))],
  ['search', () => import('./search').then(({ SEARCH_USAGE: usage, search: run }) => ({ usage, run }))],
]);

/** The figures that `npm run calc` prints for these arguments. */
export async function calc([name, ...args]: string[]): Promise<object> {
  const command = await COMMANDS.get(name)?.();
  if (command) return command.run(args);
  const all = await Promise.all([...COMMANDS.values()].map((load) => load()));
  throw new Error(all.map(({ usage }) => `Usage: npm run -s calc -- ${usage} [--feed DIR]`).join('\n'));
}

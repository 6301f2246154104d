import { account } from './account';
import { backtest } from './backtest';
import { dca } from './dca';
import { funds } from './funds';
import { gauges } from './gauges';
import { general } from './general';
import { ledger } from './ledger';
import { methods } from './methods';
import { problems } from './problems';
import { research } from './research';

export const en = {
  ...general,
  ...funds,
  ...ledger,
  ...backtest,
  ...research,
  ...gauges,
  ...dca,
  ...account,
  ...problems,
  methods,
};

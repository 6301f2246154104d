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
import { me } from './me';
import { moderation } from './moderation';
import { community } from './community';
import { analysis } from './analysis';
import { transfer } from './transfer';
import { learning } from './learning';
import { notices } from './notices';
import { portfolios } from './portfolios';

export const en = {
  ...general,
  ...funds,
  ...ledger,
  ...backtest,
  ...research,
  ...gauges,
  ...dca,
  ...account,
  ...portfolios,
  ...notices,
  ...learning,
  ...transfer,
  ...analysis,
  ...community,
  ...moderation,
  ...me,
  ...problems,
  methods,
};

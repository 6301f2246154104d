import { account } from './account';
import { analysis } from './analysis';
import { backtest } from './backtest';
import { community } from './community';
import { dca } from './dca';
import { discovery } from './discovery';
import { fundAnalysis } from './fundAnalysis';
import { funds } from './funds';
import { gauges } from './gauges';
import { general } from './general';
import { learning } from './learning';
import { holdings } from './holdings';
import { ledger } from './ledger';
import { watchlist } from './watchlist';
import { trades } from './trades';
import { ledgerMethods } from './ledgerMethods';
import { me } from './me';
import { methods } from './methods';
import { moderation } from './moderation';
import { moveIn } from './moveIn';
import { notices } from './notices';
import { portfolioMethods } from './portfolioMethods';
import { portfolios } from './portfolios';
import { errors } from './errors';
import { research } from './research';
import { target } from './target';
import { transfer } from './transfer';

export const en = {
  ...general,
  ...funds,
  ...fundAnalysis,
  ...ledger,
  ...holdings,
  ...watchlist,
  ...trades,
  ...backtest,
  ...research,
  ...gauges,
  ...dca,
  ...account,
  ...portfolios,
  ...target,
  ...notices,
  ...learning,
  ...transfer,
  ...moveIn,
  ...analysis,
  ...community,
  ...discovery,
  ...moderation,
  ...me,
  ...errors,
  methods: { ...methods, ...ledgerMethods, ...portfolioMethods },
};

import { account } from './user/account';
import { analysis } from './ledger/analysis';
import { backtest } from './portfolios/backtest';
import { community } from './community/community';
import { dca } from './portfolios/dca';
import { discovery } from './community/discovery';
import { fundAnalysis } from './funds/fundAnalysis';
import { funds } from './funds/funds';
import { gauges } from './gauges';
import { general } from './general';
import { learning } from './learning';
import { holdings } from './ledger/holdings';
import { ledger } from './ledger/ledger';
import { watchlist } from './funds/watchlist';
import { trades } from './ledger/trades';
import { ledgerMethods } from './methods/ledgerMethods';
import { me } from './user/me';
import { methods } from './methods/methods';
import { moderation } from './community/moderation';
import { moveIn } from './ledger/moveIn';
import { notices } from './user/notices';
import { portfolioMethods } from './methods/portfolioMethods';
import { portfolios } from './portfolios/portfolios';
import { errors } from './errors';
import { research } from './funds/research';
import { target } from './ledger/target';
import { transfer } from './ledger/transfer';

export const zh = {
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

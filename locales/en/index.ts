import { account } from './account';
import { backtest } from './backtest';
import { funds } from './funds';
import { general } from './general';
import { ledger } from './ledger';
import { methods } from './methods';
import { problems } from './problems';

export const en = { ...general, ...funds, ...ledger, ...backtest, ...account, ...problems, methods };

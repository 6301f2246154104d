import { TEST_LOGINS } from '@/dev/logins';
import { timelineAt } from '@/dev/sample/calendar';
import { sampleFund } from '@/dev/sample/funds';
import { sampleManagers } from '@/dev/sample/managers';
import { FUNDS } from './phone';
import { testWholeScreens } from './whole';

const mix = `${FUNDS.longName.code}:33.33,${FUNDS.money.code}:66.67`;
const ROUTES = {
  home: '/',
  funds: '/funds',
  tools: '/tools',
  circles: '/circles',
  me: '/me',
  fund: `/fund/${FUNDS.longName.code}`,
  ledger: '/ledger',
  holding: `/ledger/${FUNDS.paying.code}`,
  trade: `/trade/new?fund=${FUNDS.longName.code}`,
  backtest: `/backtest?mix=${mix}`,
  result: `/backtest/result?mix=${mix}`,
  drafts: '/drafts',
  rankings: '/rankings',
  watchlist: '/watchlist',
  compare: '/compare/funds',
  managers: '/manager',
  manager: `/manager/${sampleManagers([sampleFund(0)], timelineAt(Date.now())).managers[0].id}`,
  stocks: '/stock',
  stock: '/stock/660001',
  favourites: '/favourite-stocks',
  institutions: '/institution',
  institution: '/institution/linhai',
  fearGreed: '/fear-greed',
  stockBond: '/stock-bond',
  valuation: '/valuation',
  index: '/valuation/900300',
  dca: `/dca?fund=${FUNDS.longName.code}`,
  dcaResult: `/dca/result?fund=${FUNDS.longName.code}&amount=100000`,
};

testWholeScreens('research and tool', TEST_LOGINS.investor, ROUTES, async (phone) => {
  await phone.page.goto('/compare/funds');
  for (const fund of [FUNDS.longName, FUNDS.equity, FUNDS.splitting, FUNDS.money]) {
    await phone.tap('Add fund');
    await phone.pickFund(fund);
  }
});

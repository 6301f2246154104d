import { daysAgo, expect, FUNDS, test } from './support/phone';

const weightOf = (fund) => `Weight of ${fund.name}`;

test('check 3: 60/40 over three years shows the curve and five metrics, and a weight of 50 blocks the run', async ({
  phone,
}) => {
  await phone.page.goto('/tools');
  await phone.tap(/^Backtest/);
  for (const fund of [FUNDS.equity, FUNDS.paying]) {
    await phone.tap('Add fund');
    await phone.pickFund(fund);
  }
  const [from, to] = [daysAgo(20 + 1096), daysAgo(20)];
  await phone.fill({
    [weightOf(FUNDS.equity)]: '60',
    [weightOf(FUNDS.paying)]: '40',
    'Start date': from,
    'End date': to,
  });
  await phone.choose('Yearly');
  await phone.tap('Run backtest');

  await phone.sees(`${from} to ${to}, rebalanced yearly`);
  await expect(
    phone.page.getByRole('img', {
      name: /^Return chart .* Mix [+-].*, After fees [+-].*, 样本300 with dividends [+-]/,
    }),
  ).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /^Drawdown chart/ })).toBeVisible();
  await phone.seesFacts(
    /^Cumulative return: [+-]\d/,
    /^Annualised return: [+-]\d/,
    /^Volatility: \d/,
    /^Max drawdown: \d/,
    /^Sharpe ratio: -?\d/,
  );

  await phone.tap('Change the mix or dates');
  await phone.fill({ [weightOf(FUNDS.equity)]: '50' });
  await phone.tap('Run backtest');
  await phone.sees('weights must total 100%');
  await expect(phone.fact(/^Cumulative return/)).toHaveCount(0);
});

test('dates outside the common history are named, and one tap uses them', async ({ phone }) => {
  await phone.page.goto(`/fund/${FUNDS.flat.code}`);
  await phone.tap('Backtest');
  await phone.fill({ 'Start date': '2001-01-01' });
  await phone.tap('Run backtest');
  await phone.sees(/The earliest common date is \d{4}-12-\d\d, and the latest/);
  await phone.tap('Use these dates');
  await phone.tap('Run backtest');
  await phone.seesFacts('Cumulative return: 0.00%', 'Sharpe ratio: n/a');
});

test('a guest signs in to save a draft, finds it on another device, opens it and deletes it', async ({
  phone,
  tablet,
}) => {
  const login = await tablet.signUp();
  await phone.page.goto(`/backtest/result?mix=${FUNDS.equity.code}:60,${FUNDS.money.code}:40`);
  const result = await phone.fact(/^Cumulative return/).getAttribute('aria-label');
  await phone.tap('Save as draft portfolio');
  await phone.submitLogin(login);
  await phone.fill({ Name: '<b>六四</b> & more' });

  await phone.context.setOffline(true);
  await phone.tap('Save draft');
  await phone.sees('cannot be reached');
  await phone.context.setOffline(false);
  await phone.tap('Save draft');
  await phone.sees('<b>六四</b> & more');

  await tablet.page.goto('/drafts');
  await tablet.sees(FUNDS.money.name);
  await tablet.tap('View backtest');
  await tablet.seesFacts(result);
  await tablet.tap('Back');
  await tablet.tap('Delete <b>六四</b> & more');
  await tablet.tap('Delete');
  await tablet.sees('No portfolios yet');
});

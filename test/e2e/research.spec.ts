import { expect, FUNDS, test } from './support/phone';

const textsOf = (locator) => locator.evaluateAll((nodes) => nodes.map((node) => node.innerText));

test('check 5: with type equity and max drawdown ≤ 20%, every result satisfies both', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 390, height: 8000 });
  await phone.page.goto('/funds');
  await phone.tap('Filters');
  await phone.choose('Equity');
  await phone.fill({ '3Y max drawdown, Max': '20' });
  const count = parseInt((await phone.button(/^Show \d+ fund/).innerText()).replace('Show', ''));
  await phone.tap(/^Show \d+ fund/);

  const results = phone.button(/\d{6} · /);
  await expect(results).toHaveCount(count);
  expect(count).toBeGreaterThan(0);
  for (const text of await textsOf(results)) {
    expect(text).toContain('· Equity');
    expect(Number(/3Y max drawdown\s+([\d.]+)%/.exec(text)[1])).toBeLessThanOrEqual(20);
  }
});

test('a bad filter says so by its field, an empty result says what to loosen, and the filter is remembered', async ({
  phone,
}) => {
  await phone.page.goto('/funds');
  await phone.tap('Top rated');
  await phone.tap('Filters');
  await phone.fill({ 'Size, Min': '9000', 'Size, Max': '1', '1Y return, Min': 'lots' });
  await phone.sees('The minimum is above the maximum.');
  await phone.sees('Use digits only');
  await phone.fill({ 'Size, Max': '', '1Y return, Min': '' });
  await phone.tap('Show 0 funds');
  await phone.sees('Loosen “Size ≥ ¥9,000.00 billion”');
  await phone.tap('Drop that filter');

  await phone.page.reload();
  await phone.tap('Remove Score ≥ 75');
  await phone.sees('225 funds');
});

test('check 6: with four funds in the comparison, a fifth gets "maximum 4"', async ({ phone }) => {
  await phone.page.goto('/funds');
  for (const fund of [FUNDS.equity, FUNDS.longName, FUNDS.splitting, FUNDS.flat, FUNDS.money]) {
    await phone.openFund(fund);
    await phone.tap('Compare');
    await phone.tap('Back');
  }
  await phone.sees('maximum 4');

  await phone.tap('Compare (4)');
  await expect(phone.page.getByRole('img', { name: /^Return chart .*%, .*%, .*%, \S+ 0\.00%/ })).toBeVisible();
  await phone.seesFacts(
    new RegExp(`^${FUNDS.equity.code} – ${FUNDS.flat.code}: —`),
    new RegExp(`^Max drawdown · 3 years: .* ${FUNDS.flat.name} 0\\.00% \\(best\\)`),
  );
  await phone.fact(/^Yearly fees: .* 0\.4% \(best\)/).scrollIntoViewIfNeeded();
  await expect(phone.button(FUNDS.flat.name)).toBeInViewport();
});

test('check 7: a searched stock lists its funds by weight, with the report date', async ({ phone }) => {
  await phone.page.goto('/funds');
  await phone.tap('Stock-to-Fund');
  await phone.fill({ 'Search stocks': '岳松食' });
  await phone.tap(/660001/);

  const funds = phone.page.getByRole('group', { name: /^\d{4}-(03-31|06-30|09-30|12-31): [\d.]+%$/ });
  await expect(funds.nth(5)).toBeVisible();
  const weights = (await textsOf(funds)).map(parseFloat);
  expect(weights).toEqual(weights.toSorted((a, b) => b - a));
});

test("a ranking's first is No. 1 on its own screen, which leads to its manager and to comparing them", async ({
  phone,
}) => {
  await phone.page.goto('/rankings');
  await phone.choose('Hybrid');
  await phone.choose('3M');
  await phone.tap(/^1 .* · Hybrid/);
  await phone.seesFacts(/^3 months: .*, No\. 1 of \d+ among peers/, /^Selection: \d+/);
  await phone.choose('By year');
  await phone.seesFacts(/^20\d\d: [+-]\d.* quartile, 样本300 .*, Excess [+-]\d/);

  await phone.tap(/Since \d{4}/);
  await phone.seesFacts(/^As a manager: [\d.]+\syears/, /^Size they run: ¥/, /^Peers’ average: [+-]\d/);
  await phone.tap('Compare');
  await phone.tap('Compare (1)');
  const picked = (await phone.button(/^Remove /).getAttribute('aria-label')).replace('Remove ', '');
  await phone.tap('Add manager');
  await phone.fill({ 'Search managers': '松岳' });
  await phone
    .button(/松岳基金 · /)
    .filter({ hasNotText: picked })
    .first()
    .click();
  await phone.seesFacts(/^As a manager: .*years.*, .*years/);
});

test('an index fund leads to its index and its rivals, is compared with its peers or any index, and prices A against C', async ({
  phone,
}) => {
  const chartWith = (words) => expect(phone.page.getByRole('img', { name: words })).toBeVisible();
  await phone.page.goto(`/fund/${FUNDS.splitting.code}`);
  await chartWith(/with estimated dividends [+-]\d/);
  await phone.choose('vs peers');
  await chartWith(/Peers’ average [+-]\d/);
  await phone.choose('vs an index…');
  await phone.choose('样本300');
  await chartWith(/样本300 with dividends [+-]\d/);

  await phone.tap(/See its valuation/);
  await phone.tap('Funds that track it');
  await phone.choose('Closest');
  await phone.seesFacts(/^Tracking error: \d/);
  await phone
    .button(/[AC] \d{6}$/)
    .first()
    .click();
  await phone.tap('A or C?');
  await phone.fill({ 'Days held': '60' });
  await phone.sees(/^C \d{6} is cheaper by ¥/);
  await phone.fill({ 'Days held': '1000' });
  await phone.sees(/^A \d{6} is cheaper by ¥/);
});

test("favourite stocks and an institution's changes lead on to the funds", async ({ phone }) => {
  await phone.page.goto('/favourite-stocks');
  await phone.choose('By weight');
  await phone.tap(/^1 .*Total weight/);
  await phone.sees(/Held by \d+ funds/);

  await phone.page.goto('/institution');
  await phone.tap(/林海/);
  await phone.sees(/^Reported \d{4}.*, against \d{4}/);
  const newCount = parseInt((await phone.page.getByRole('radio', { name: /^New/ }).innerText()).replace('New', ''));
  await phone.choose(/^New/);
  await expect(phone.button(/Shares/)).toHaveCount(newCount);
});

test('a guest signs in to watch a fund, and it shows on Home on another device until it is unwatched', async ({
  phone,
  tablet,
}) => {
  const login = await tablet.signUp();
  await phone.page.goto(`/fund/${FUNDS.equity.code}`);
  await phone.tap('Watch');
  await phone.submitLogin(login);
  await expect(phone.button('Watching')).toBeVisible();

  await expect(async () => {
    await tablet.page.goto('/');
    await expect(tablet.button(new RegExp(FUNDS.equity.code))).toBeVisible({ timeout: 3000 });
  }).toPass();
  await tablet.tap(new RegExp(FUNDS.equity.code));
  await tablet.tap('Watching');
  await tablet.tap('Back');
  await expect(tablet.button(new RegExp(FUNDS.equity.code))).toHaveCount(0);

  await phone.context.setOffline(true);
  await phone.tap('Watching');
  await phone.sees('cannot be reached');
});

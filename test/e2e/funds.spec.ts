import { expect, FUNDS, test } from './support/phone';

test('a guest finds a fund by code, name or initials, and reads its figures', async ({ phone }) => {
  const { code, name, initials } = FUNDS.longName;
  await phone.page.goto('/');
  for (const text of [code, name, initials.toLowerCase()]) {
    await phone.fill({ 'Search funds': 'no such fund' });
    await phone.sees('No fund matches');
    await phone.fill({ 'Search funds': text });
    await phone.sees(`${code} · Hybrid`);
  }
  const listedReturn = /[+-]\d+\.\d\d%/.exec(await phone.button(new RegExp(code)).textContent())[0];
  await phone.tap(new RegExp(code));

  await phone.seesFacts(
    /^Unit NAV: \d\.\d{4}/,
    new RegExp(`^1 year: \\${listedReturn}, No\\. \\d+ of \\d+ among peers`),
    /^Max drawdown: \d/,
  );
  await expect(phone.page.getByRole('img', { name: `At the end: Fund ${listedReturn}` })).toBeVisible();
  for (const words of ['Sample data', /^As of \d{4}/, 'not investment advice']) await phone.sees(words);
});

test("pinyin finds a company, whose family's other class is one tap away, and the pick is remembered", async ({
  phone,
}) => {
  await phone.page.goto('/');
  await phone.fill({ 'Search funds': 'songyue' });
  await phone.choose('Companies 1');
  await phone.tap(/^松岳基金/);
  await phone.tap(/C 011328$/);
  await phone.sees('011328 · Hybrid');

  await phone.page.goto('/');
  await phone.field('Search funds').click();
  await phone.tap('Recent: 松岳基金');
  await phone.sees('the largest first');
});

test('touching the chart reads out that day', async ({ phone }) => {
  await phone.page.goto(`/fund/${FUNDS.paying.code}`);
  await phone.choose('NAV');
  const chart = phone.page.getByRole('img', { name: /^NAV chart/ });
  const [from, to] = (await chart.getAttribute('aria-label')).match(/\d{4}-\d\d-\d\d/g);
  await expect(chart).toHaveText(new RegExp(`^${to}Unit\\d\\.\\d{4}Accumulated`));
  await chart.tap();
  await expect(chart).toHaveText(new RegExp(`^(?!${from}|${to})\\d{4}-\\d\\d-\\d\\dUnit`));
});

test('offline, search and a fund seen before still work, and another loads on reconnecting', async ({ phone }) => {
  await phone.page.goto('/funds');
  await phone.openFund(FUNDS.equity);
  await phone.seesFacts(/^Unit NAV/, /^Company/);
  await phone.restart();
  await phone.context.setOffline(true);

  await phone.tab('Funds');
  await phone.openFund(FUNDS.equity);
  await phone.seesFacts(/^Unit NAV/);
  await phone.sees(/^Offline · As of \d{4}/);
  await phone.button('How this is calculated').last().click();
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.openFund(FUNDS.paying);
  await phone.sees('You are offline');
  await phone.context.setOffline(false);
  await phone.seesFacts(/^Unit NAV/);
});

test('when the server does not answer, a screen says so and can be tried again', async ({ phone }) => {
  await phone.cutServer(true);
  await phone.page.goto('/funds');
  await phone.sees('This could not be loaded');
  await phone.cutServer(false);
  await phone.tap('Try again');
  await phone.sees('225 funds');
});

test('a link to nothing says so, and offers a way on', async ({ phone }) => {
  const deadLinks = {
    '/fund/999999': 'No such fund',
    '/fund/a%2Fb': 'No such fund',
    '/trade/gone': 'not in your ledger',
    '/backtest/result?mix=999999:100': 'cannot run',
    '/nowhere': 'No such page',
  };
  for (const [link, words] of Object.entries(deadLinks)) {
    await phone.page.goto(link);
    await phone.sees(words);
  }
  await phone.tap('Go to Home');
  await phone.sees('Start your ledger');
});

test('quick typing on a slow phone may shorten a list while its rows are still being measured', async ({ phone }) => {
  await phone.page.goto('/stock');
  await expect(phone.button(/Funds: /).nth(5)).toBeVisible();
  const devTools = await phone.context.newCDPSession(phone.page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 10 });
  await phone.field('Search stocks').evaluate(async (input) => {
    input.focus();
    const rowCount = () => document.querySelectorAll('[aria-label^="Funds:"]').length;
    for (let round = 0; round < 10; round++) {
      const narrows = round % 2 === 0;
      input.select();
      document.execCommand('insertText', false, narrows ? '660001' : '6');
      while (rowCount() > 1 === narrows) await new Promise(requestAnimationFrame);
    }
  });
  await expect(phone.button(/Funds: /).nth(5)).toBeVisible();
});

test('a list under another screen draws no more rows, and keeps its place', async ({ phone }) => {
  const { page } = phone;
  const rows = page.getByText(/^\d{6} · /);
  const middleRow = () => page.evaluate(() => document.elementFromPoint(195, 420).closest('button')?.innerText);
  await phone.settleAt('/rankings');
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, 1500);
  await expect.poll(() => page.mouse.wheel(0, 30).then(middleRow), { intervals: [100] }).toMatch(/^\d\d\s/);
  await phone.button('Back').click({ trial: true });
  const [count, middle] = [await rows.count(), await middleRow()];

  await page.mouse.click(195, 420);
  await phone.sees('Add to ledger');
  await phone.button('Back').click({ trial: true });
  expect(await rows.count()).toBeLessThan(count + 5);
  await phone.tap('Back');
  await expect.poll(middleRow).toBe(middle);
  await page.mouse.move(195, 420);
  await expect
    .poll(() => page.mouse.wheel(0, 20_000).then(() => phone.button(/^100 /).isVisible()), { intervals: [100] })
    .toBe(true);
});

import { AxeBuilder } from '@axe-core/playwright';
import { TEST_LOGINS } from '@/dev/logins';
import { timelineAt } from '@/dev/sample/calendar';
import { sampleFund } from '@/dev/sample/funds';
import { sampleManagers } from '@/dev/sample/managers';
import { expect, FUNDS, test } from './phone';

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

/** Text that runs off the screen, other than in a row that scrolls sideways, and controls too small for a thumb. */
function layoutFaults() {
  const shown = (selector) => [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());
  const box = (node) => node.getBoundingClientRect();
  const scrollsSideways = (node) =>
    !!node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const cut = shown('[dir=auto]').filter((node) => box(node).right > innerWidth + 1 && !scrollsSideways(node));
  const small = shown('button, input, [role=tab], [role=radio], [role=checkbox]').filter(
    (node) => Math.min(box(node).width, box(node).height) < 43.5,
  );
  return [...cut, ...small].map((node) => node.ariaLabel ?? node.textContent);
}

for (const [width, language, theme] of [
  [320, 'English', 'Dark'],
  [430, '简体中文', 'Light'],
]) {
  test(`every screen is whole and accessible at ${width} points, in ${language}, ${theme}`, async ({ phone }, info) => {
    test.slow();
    const { page } = phone;
    await page.setViewportSize({ width, height: width * 2 });
    await phone.signIn(TEST_LOGINS.investor);
    await page.goto('/compare/funds');
    for (const fund of [FUNDS.longName, FUNDS.equity, FUNDS.splitting, FUNDS.money]) {
      await phone.tap('Add fund');
      await phone.pickFund(fund);
    }
    await page.goto('/me');
    await phone.choose(theme);
    await phone.choose(language);

    for (const [name, route] of Object.entries(ROUTES)) {
      await page.goto(route, { waitUntil: 'networkidle' });
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.screenshot({ path: info.outputPath(`${name}.png`) });

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          route,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(layoutFaults), route).toEqual([]);
      expect.soft(await page.locator('#root').innerText(), route).not.toMatch(/{{|undefined|NaN/);
    }
  });
}

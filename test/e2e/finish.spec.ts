import { AxeBuilder } from '@axe-core/playwright';
import { TEST_LOGINS } from '@/dev/logins';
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
};

/** Text that runs off the screen, other than in a row that scrolls sideways, and controls too small for a thumb. */
function layoutFaults() {
  const shown = (selector) => [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());
  const box = (node) => node.getBoundingClientRect();
  const cut = shown('[dir=auto]').filter(
    (node) => !node.closest('[role=radiogroup]') && box(node).right > innerWidth + 1,
  );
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
    await phone.tab('Me');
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

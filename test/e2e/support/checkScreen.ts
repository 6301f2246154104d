import { expect, test } from './phone';

/** Text that runs off the screen, other than in a row that scrolls sideways, and controls too small for a thumb. */
function layoutErrors() {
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

/** A phone refuses a string outside a Text, which a browser simply shows. */
function stringsOutsideText() {
  const outsideText = document.querySelectorAll('#root :not([dir=auto], [dir=auto] *, svg *)');
  const children = [...outsideText].flatMap((node) => [...node.childNodes]);
  return children.filter((child) => child.nodeType === Node.TEXT_NODE).map((child) => child.data);
}

async function seriousAxeFindings(page) {
  const { AxeBuilder } = await import('@axe-core/playwright');
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Fails on cut text, a small target or a missing translation. `--full` adds a screenshot and axe's audit. */
export async function checkScreen(page, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|加载中)$/ })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  if (process.env.RINGWOOD_FULL_TESTS) {
    await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    expect.soft(await seriousAxeFindings(page), name).toEqual([]);
  }
  for (const findErrors of [layoutErrors, stringsOutsideText])
    expect.soft(await page.evaluate(findErrors), name).toEqual([]);
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(/{{|undefined|NaN|^[a-z]\w+(\.\w+)+$/m);
}

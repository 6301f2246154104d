import { expect, FUNDS, test } from './support/phone';

test('a double tap removes one row and not the row that takes its place, while separate taps all count', async ({
  phone,
}) => {
  for (const { code } of [FUNDS.equity, FUNDS.paying, FUNDS.flat]) {
    await phone.page.goto(`/fund/${code}`);
    await phone.tap('Compare');
    await expect(phone.button('Compare')).toBeHidden();
  }
  await phone.settleAt('/compare/funds');
  const removeButtons = phone.button(/^Remove/);

  await removeButtons.first().dblclick();
  await expect(removeButtons).toHaveCount(2);
  expect(await phone.page.evaluate(() => String(getSelection()))).toBe('');
  for (const left of [1, 0]) {
    await removeButtons.first().click();
    await expect(removeButtons).toHaveCount(left);
  }
});

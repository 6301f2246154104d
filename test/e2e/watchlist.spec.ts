import { expect, FUNDS, test } from './support/phone';

test('funds are added by search, grouped, listed offline without their data, and removed in place', async ({
  phone,
}) => {
  const { equity, money } = FUNDS;
  const rows = phone.button(/Last day .*Since watched/);
  await phone.signUp();
  await phone.page.goto('/watchlist');
  for (const fund of [equity, money]) {
    await phone.tap('Watch a fund');
    await phone.pickFund(fund);
    await phone.sees(`Watching ${fund.name}`);
  }
  await expect(rows.filter({ hasText: money.code })).toContainText('7-day yield');
  await expect(rows.filter({ hasText: equity.code })).toHaveAccessibleName(/NAV \d.*Since watched 0\.00%/);
  await phone.tap('Sort by Last day');
  await expect(phone.button(/^Sorted by Last day, highest first/)).toBeVisible();

  await phone.tap(`Group or remove ${equity.name}`);
  await phone.fill({ Group: 'Growth' });
  await phone.confirm('Save');
  await phone.choose('Growth');
  await expect(rows).toHaveCount(1);
  await phone.tap('Rename or end this group');
  await phone.fill({ Group: 'Long term' });
  await phone.confirm('Save');
  await expect(phone.page.getByRole('radio', { name: 'Long term' })).toBeChecked();

  await phone.cutServer(true);
  await phone.page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.includes('/series/')) localStorage.removeItem(key);
  });
  await phone.page.reload();
  for (const { name } of [equity, money]) await expect(phone.button(new RegExp(`^${name}.*Last day —`))).toBeVisible();

  await phone.cutServer(false);
  await phone.tap(`Group or remove ${equity.name}`);
  await phone.confirm('Stop watching');
  await expect(phone.page.getByRole('radio', { includeHidden: true })).toHaveCount(0);
  await expect(rows).toHaveCount(1);
});

import { readFile } from 'node:fs/promises';
import { utils, write } from '@e965/xlsx';
import { seriesDocsOf } from '@/backend/market/sources/fundSource';
import { shanghaiDate } from '@/core/common/dates';
import { unpackFundSeries } from '@/core/market/navSeries';
import { importFunds } from '@/dev/market/importInMemory';
import { sampleFiles } from '@/dev/sample/feed';
import { sampleFund } from '@/dev/sample/funds';
import { buy, choice, holdingIn } from '../support/trades';
import { daysAgo, expect, FUNDS, test } from './support/phone';
import { checkScreen } from './support/checkScreen';

const { flat, equity, paying } = FUNDS;

async function chooseFile(phone, name, content) {
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** What a platform that reinvests would show for these buys, each a date and an amount. */
function unitsIfReinvested({ code: fundCode }, buys) {
  const { calendar, fundOf } = importFunds(
    [...sampleFiles({ nowMs: Date.now(), fundCount: 2 })],
    shanghaiDate(Date.now()),
  );
  const { history, recent } = seriesDocsOf(fundOf(fundCode));
  const trades = [
    choice(buys[0][0], 'reinvest', { fundCode }),
    ...buys.map(([date, amount]) => buy(date, { fundCode, amount, fee: null })),
  ];
  return holdingIn({ fund: unpackFundSeries(history, recent), calendar }, trades).unitsE2 / 100;
}

const isSynced = (phone) => expect(phone.text('Synced')).toBeVisible({ timeout: 60_000 });

test('ten funds are added with three taps each, and a pasted list fills the same form', async ({ phone }) => {
  await phone.signUp();
  await phone.page.goto('/ledger');
  await phone.tap('Add what I hold');
  for (const { code, name } of Array.from({ length: 10 }, (_, place) => sampleFund(place))) {
    await phone.field('Search funds').click();
    await phone.page.keyboard.insertText(code);
    await phone.button(new RegExp(code)).first().click();
    await expect(phone.field(`Value of ${name.text}`)).toBeFocused();
    await phone.page.keyboard.insertText('1000');
    await phone.field(`Holding P/L of ${name.text}`).click();
    await phone.page.keyboard.insertText('-50');
  }
  await phone.seesFacts('Total value: ¥10,000.00', 'Holding P/L: -¥500.00');

  await phone.tap(`Remove ${flat.name}`);
  await phone.tap('Paste a list');
  await phone.fill({ 'Copied text': `${flat.name.slice(0, -3)}一号债 2,000.00 +500.00` });
  await phone.tap('Fill in');
  await phone.tap(`${flat.name} · ${flat.code}`);
  await phone.sees(/^2,000.00\sunits · cost ¥1,500.00/);
  await checkScreen(phone.page, 'add-holdings');
  await phone.tap('Add 10 funds');
  await phone.sees('10 funds added');
  await phone.page.goto(`/ledger/${flat.code}`);
  await phone.seesFacts('Cost: ¥1,500.00', 'Units held: 2,000.00');
});

test('a bill asks once about a word, and a check against the platform then finds reinvested dividends', async ({
  phone,
}) => {
  const bill = [
    '交易时间,交易分类,交易对方,商品说明,收/支,金额,交易状态',
    `${daysAgo(800)} 10:00:00,投资理财,样本基金销售有限公司,蚂蚁财富-${paying.name}-笔笔攒,不计收支,6000.00,交易成功`,
    `${daysAgo(799)} 12:00:00,餐饮美食,样本面馆,午饭,支出,26.00,交易成功`,
    `${daysAgo(790)} 21:00:00,投资理财,样本基金销售有限公司,蚂蚁财富-${paying.name}-笔笔攒,不计收支,4000.00,交易成功`,
  ].join('\n');
  await phone.signUp();
  await phone.page.goto('/ledger/import');
  await chooseFile(phone, '账单.csv', bill);
  await phone.sees('What does “笔笔攒” mean? 2 rows have it.');
  await checkScreen(phone.page, 'bill');
  await phone.tap('Buy');
  await phone.seesFacts('New: 2', 'Passed over: 1');
  await phone.tap('Import 2 trades');
  await phone.sees('2 trades imported.');
  await phone.page.reload();
  await chooseFile(phone, '账单.csv', bill);
  await phone.seesFacts('Already there: 2', 'Refused: 0');
  await phone.sees(`Matches Buy ${paying.code} · ${daysAgo(800)} · ¥6,000.00`);

  await phone.page.goto('/ledger/check');
  await chooseFile(
    phone,
    'holdings.csv',
    `基金代码,持有份额\n${paying.code},${unitsIfReinvested(paying, [
      [daysAgo(800), 6000],
      [daysAgo(789), 4000],
    ])}`,
  );
  await phone.sees('Its dividends were probably reinvested.');
  await checkScreen(phone.page, 'check');
  await phone.tap('Mark as reinvested');
  await phone.seesFacts('Agrees: 1', 'Differs: 0');
});

test('600 trades are imported once however often, reach a second device, are exported, and undone', async ({
  phone,
  tablet,
}) => {
  test.slow();
  // Each of 300 days has a buy of 100 on one platform, and of 200 on the other.
  const rows = Array.from({ length: 300 }, (_, day) => [
    [daysAgo(30 + day), Number(flat.code), '定投', 100, '支付宝'],
    [daysAgo(30 + day), Number(equity.code), '申购', 200, '天天基金'],
  ]).flat();
  const sheet = utils.aoa_to_sheet([
    ['交易明细'],
    ['交易日期', '基金代码', '业务类型', '确认金额（元）', '平台'],
    ...rows,
  ]);
  const workbook = write(utils.book_new(sheet), { type: 'buffer', bookType: 'xlsx' });

  const login = await phone.signUp();
  await phone.page.goto('/ledger');
  await phone.tap('Import trades');
  await chooseFile(phone, 'trades.xlsx', workbook);
  await phone.seesFacts('New: 600', 'Already there: 0', 'Refused: 0');
  await phone.tap('Import 600 trades');
  await phone.sees('600 trades imported.');
  await phone.sees(/Syncing: \d+ of 600/);
  await isSynced(phone);

  await chooseFile(phone, 'trades.xlsx', workbook);
  await phone.seesFacts('New: 0', 'Already there: 600');
  await phone.sees('nothing new to import');
  await phone.tap('Start over');

  await tablet.signIn(login);
  await tablet.page.goto('/ledger');
  await tablet.seesFacts('Cost: ¥90,000.00');
  await tablet.choose('支付宝');
  await tablet.seesFacts('Market value in 支付宝: ¥29,976.00', 'Fees paid: ¥24.00');
  await tablet.context.setOffline(true);
  const downloading = tablet.page.waitForEvent('download');
  await tablet.tap('Export');
  const exported = await readFile(await (await downloading).path());
  await tablet.context.setOffline(false);
  await chooseFile(phone, 'export.csv', exported);
  await phone.seesFacts('New: 0', 'Already there: 600', 'Refused: 0');
  await phone.tap('Start over');

  await phone.tap(/^Undo the import/);
  await phone.tap('Remove trades');
  await phone.sees('Import undone');
  await expect(phone.text(/changes? to sync|^Syncing/)).toHaveCount(0, { timeout: 60_000 });
  await tablet.page.reload();
  await tablet.sees('Start your ledger');
  await expect(tablet.page.getByRole('radio')).toHaveCount(0);
});

test('pasted cells are asked about, mapped and refused row by row, and a file past a limit is refused by name', async ({
  phone,
}) => {
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.signUp();
  await phone.page.goto('/ledger/import');
  await chooseFile(phone, 'huge.csv', Buffer.alloc(5 * 1024 * 1024 + 1));
  await phone.sees('at most 5 MB');
  await chooseFile(phone, 'long.csv', `date,code,type,amount\n${`2024-03-04,${flat.code},buy,1\n`.repeat(10_001)}`);
  await phone.sees('more than 10,000 rows');
  await phone.tap('Start over');

  await phone.choose('Pasted cells');
  const cells = [
    'Date\tCode\tAction\tPaid\tCut',
    `03/04/2024\t${flat.code}\tbuy\t1,200\t200`,
    `05/06/2024\t${flat.code}\tsell\t5,000\t`,
    `05/06/2024\t${flat.code}\tgift\t1\t`,
  ];
  await phone.fill({ Cells: cells.join('\n') });
  await checkScreen(phone.page, 'paste');
  await phone.tap('Check rows');
  await phone.tap('Paid · 1,200');
  await phone.sees('“03/04/2024” on line 2');
  await checkScreen(phone.page, 'question');
  await phone.tap('Month, day, year');
  await phone.sees('Columns not used: Cut.');
  await phone.tap('Columns');
  await phone.tap('Fee: None');
  await checkScreen(phone.page, 'columns');
  await phone.choose('Cut');
  await phone.tap('Done');
  await phone.seesFacts('New: 1', 'Refused: 2');
  await phone.choose('Refused');
  await phone.sees('only 1,000.00 units were held');
  await phone.sees('The type “gift” is not known.');
  await checkScreen(phone.page, 'preview');
  await phone.tap('Import 1 trade');
  await isSynced(phone);
  await checkScreen(phone.page, 'done');
  await phone.tap('Open ledger');
  await phone.seesFacts('Cost: ¥1,200.00', 'Market value: ¥1,000.00');

  await phone.page.goto('/ledger/import');
  await chooseFile(phone, 'Second.csv', `date,code,type,金额/份额,account\n2024-03-04,${flat.code},buy,1200,Alipay`);
  await phone.sees('could hold yuan or units');
  await checkScreen(phone.page, 'mixed');
  await phone.tap('All yuan');
  await phone.seesFacts('New: 0', 'Refused: 1');
  await checkScreen(phone.page, 'double');
  await phone.page.getByRole('checkbox', { name: /^Also import/ }).click();
  await phone.seesFacts('New: 1');
});

test('an opening balance and a plan in a new account, with one instalment confirmed on two devices', async ({
  phone,
  tablet,
}) => {
  await phone.page.setViewportSize({ width: 320, height: 640 });
  const login = await phone.signUp();
  await phone.page.goto('/ledger');
  await phone.tap('Accounts');
  await phone.tap('Add account');
  await phone.fill({ Platform: 'Bank' });
  await phone.button('Save account').hover();
  await checkScreen(phone.page, 'account');
  await phone.tap('Save account');
  await phone.tap('Holdings in Bank');
  await phone.tap('Add first trade');
  await phone.choose('Opening');
  await phone.tap('Fund: Choose a fund');
  await phone.pickFund(flat);
  await phone.fill({ Date: daysAgo(90), Units: '1000', 'Total cost (¥)': '800' });
  await phone.tap('Save trade');
  await phone.seesFacts('Cost: ¥800.00', 'Market value: ¥1,000.00');
  await phone.sees(`${daysAgo(90)} Bank`);

  await phone.tap('Back');
  await phone.tap('Plans');
  await phone.tap('Add plan');
  await phone.tap('Fund: Choose a fund');
  await phone.pickFund(flat);
  await phone.fill({ 'Amount each time (¥)': '500', 'Fee each time (¥)': '0', 'First instalment': daysAgo(20) });
  await phone.button('Save plan').dblclick({ delay: 60 });
  await phone.sees('1 to confirm');
  await isSynced(phone);

  await tablet.signIn(login);
  await tablet.page.goto('/ledger');
  await tablet.sees('1 to confirm');
  await tablet.context.setOffline(true);
  for (const device of [tablet, phone]) await device.tap('Confirm');
  await phone.sees('Instalment recorded');
  await isSynced(phone);
  await tablet.context.setOffline(false);
  await isSynced(tablet);
  await tablet.seesFacts('Cost: ¥1,300.00');
  await tablet.tap('Calendar');
  await tablet.seesFacts(/^On no trading day: \+¥200.00/, 'Total P/L: +¥200.00');

  await phone.page.goto('/me');
  await phone.tap('Market alerts');
  await phone.page.getByRole('checkbox', { name: 'My fund pays a dividend' }).click();
  await phone.tap('Add an index alert');
  await phone.fill({ 'Percentile to cross (1–99)': '20' });
  await phone.button('Save alert').hover();
  await checkScreen(phone.page, 'level');
  await phone.tap('Save alert');
  await phone.sees('PE percentile crosses 20%');
  await tablet.settleAt('/alerts');
  await expect(tablet.page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('My fund pays a dividend');
  await checkScreen(tablet.page, 'alerts');
  await tablet.tap(/^Remove .* crosses 20%/);
  await expect(tablet.text('crosses 20%')).toHaveCount(0);
});

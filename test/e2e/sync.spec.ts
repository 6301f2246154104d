import { daysAgo, expect, FUNDS, test } from './support/phone';

const holding = `/ledger/${FUNDS.flat.code}`;
const buyOf = (yuan) => ({ Date: daysAgo(60), 'Amount (¥)': yuan, 'Fee (¥)': '0' });

async function investorWithOneBuy(phone) {
  const login = await phone.signUp();
  await phone.buy(FUNDS.flat, buyOf('100'));
  return login;
}

async function saveFrom(phone, opener, fields) {
  await phone.tap(opener);
  await phone.fill(fields);
  await phone.tap('Save trade');
}

test('a trade made offline survives a restart with no server, then reaches a second device', async ({
  phone,
  tablet,
}) => {
  const login = await investorWithOneBuy(phone);
  await phone.context.setOffline(true);
  await saveFrom(phone, 'Add buy', buyOf('50'));
  await phone.sees('1 change to sync');
  await phone.sees(/^Offline · As of \d{4}/);

  await phone.cutServer(true);
  await phone.context.setOffline(false);
  await phone.page.goto('/');
  await phone.sees('Hi, Wei');
  await phone.seesFacts('Market value: ¥150.00');
  await phone.sees(/^Data delayed · As of \d{4}/);

  await phone.cutServer(false);
  await phone.sees('Synced');
  await tablet.signIn(login);
  await tablet.page.goto('/');
  await tablet.seesFacts('Market value: ¥150.00');
});

test('an offline edit that was overwritten shows both versions, and "Restore mine" wins it back', async ({
  phone,
  tablet,
}) => {
  await tablet.signIn(await investorWithOneBuy(phone));
  await phone.context.setOffline(true);
  await saveFrom(phone, /^Buy/, { 'Amount (¥)': '111' });
  await tablet.page.goto(holding);
  await saveFrom(tablet, /^Buy/, { 'Amount (¥)': '222' });
  await tablet.seesFacts('Cost: ¥222.00');
  await tablet.sees('Synced');

  await phone.context.setOffline(false);
  await phone.seesFacts('Cost: ¥222.00');
  await phone.sees(/Buy .* ¥111\.00/);
  await phone.sees(/Buy .* ¥222\.00/);
  await phone.page.goto('/ledger');
  await phone.tap('Restore mine');
  await phone.seesFacts('Cost: ¥111.00');
  await phone.sees('Synced');
  await tablet.page.reload();
  await tablet.seesFacts('Cost: ¥111.00');
});

test('signing out with an unsynced trade warns, hides it from the next person, and keeps it for its owner', async ({
  phone,
}) => {
  const login = await investorWithOneBuy(phone);
  await phone.cutServer(true);
  await saveFrom(phone, 'Add buy', buyOf('50'));
  await phone.sees('1 change to sync');
  await phone.page.goto('/');
  await phone.seesFacts('Market value: ¥150.00');
  await phone.tab('Me');
  await phone.tap('Sign out');
  await phone.sees('1 change has not reached the cloud');
  await phone.tap('Sign out anyway');
  await phone.tab('Home');
  await phone.sees('Start your ledger');

  await phone.cutServer(false);
  await phone.signUpOnScreen('Next');
  await expect(phone.fact(/^Market value/)).toHaveCount(0);
  await phone.tab('Me');
  await phone.tap('Sign out');
  await phone.sees('browsing as a guest');

  await phone.signInOnScreen(login);
  await phone.seesFacts('Market value: ¥150.00');
  await phone.sees('Synced');
});

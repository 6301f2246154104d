import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { afterDenial, afterEdit, savedVersion, liveItems } from '@/core/ledger/sync/merge';
import { packChunk } from '@/core/ledger/sync/stored';
import { acceptOverwrites, commitLedger } from '@/stores/ledger/commit';
import { storeVersions, useLedgerStore } from '@/stores/ledger/ledger';
import { storedInFirestore, storedOnDevice } from '../support/fixtures';
import { buy, planOf, sell, switched } from '../support/trades';
import { findLabel, findText, launch } from './launch';

const press = async (label) => fireEvent.press(await findLabel(label));
const type = async (label, text) => fireEvent.changeText(await findLabel(label), text);
const storedTrades = () => useLedgerStore.getState().stored.trades.versions.map(({ item }) => item);
const commit = (changes) => act(() => commitLedger({ uid: 'lin' }, changes));

function launchTapped(route) {
  const firstLedger = Object.keys(storedOnDevice('v1')).filter((key) => /ledger\/v1\/lin\/\d/.test(key));
  const device = { ...Object.fromEntries(firstLedger.map((key) => [key, '[]'])), ...storedOnDevice('v4-dividends') };
  return launch(route, { device, docs: storedInFirestore('v4-dividends') });
}

test('a ledger of 0.2.1 with tapped dividends, a sold-out fund and imported rows opens whole, and says once what changed', async () => {
  await launchTapped('/ledger');
  // 50,000 units earn 20,000 and lose 9,000; 1,000 grow to 1,210 and gain 420; 1,000 earn 400 and lose 200.
  for (const words of [
    /your total P\/L is \+¥11,620\.00 where it was -¥7,000\.00/,
    /^2 that you had tapped/,
    /^One sell that emptied/,
    /^One imported trade/,
    'Show sold out (1)',
    'Check a dividend',
  ])
    expect(await findText(words)).toBeOnTheScreen();
  await press('Got it');
  expect(screen.queryByText(/your total P\/L is/)).toBeNull();
  expect(storedTrades()).toHaveLength(9);
});

test('a buy of 0.2.1 that matches a dividend becomes its reinvestment when the user says so', async () => {
  await launchTapped('/ledger/000005');
  await press('Yes, reinvested');
  for (const fact of ['Cost: ¥2,200.00', 'Units held: 1,100.00', 'Cash dividends: +¥200.00'])
    expect(await findLabel(fact)).toBeOnTheScreen();
});

test("an edit that arrives while a trade's form is open shows there, and is kept when another field is saved", async () => {
  await launch('/trade/bought');
  await type('Fee (¥)', '20');
  await commit({
    trades: [savedVersion({ ...storedTrades().find(({ id }) => id === 'bought'), amount: 601_500, units: 400_000 })],
  });
  expect(await findText(/^Another device has just changed this to: .*¥6,015\.00/)).toBeOnTheScreen();
  await press('Save trade');
  await waitFor(() =>
    expect(storedTrades()).toContainEqual(expect.objectContaining({ id: 'bought', amount: 601_500, fee: 2000 })),
  );
});

test('a save from a form that has not shown the latest edit is refused', async () => {
  await launch('/ledger');
  await findLabel('Holdings');
  const stale = { ...storedTrades().find(({ id }) => id === 'bought'), amount: 1 };
  await expect(commitLedger({ uid: 'lin' }, { trades: [savedVersion(stale)], shown: [stale] })).rejects.toThrow(
    'rejected',
  );
});

test('the buy of a switch goes when a conflict ends with its sell as a plain one', async () => {
  await launch('/ledger');
  await findLabel('Holdings');
  const { fundCode, accountId, date } = storedTrades().find(({ id }) => id === 'bought');
  const plain = sell(date, { units: 1, fundCode, accountId });
  const legs = switched(plain, buy(date, { fundCode: '000002' }));
  const legCount = () =>
    liveItems(useLedgerStore.getState().stored.trades.versions).filter(({ switchId }) => switchId).length;
  const restoreMine = () => commitLedger({ uid: 'lin' }, { trades: [savedVersion(plain)] });
  const keepTheirs = () =>
    storeVersions('lin', 'trades', [savedVersion(plain)]).then(() =>
      acceptOverwrites({ uid: 'lin' }, 'trades', [plain.id]),
    );
  for (const endConflict of [restoreMine, keepTheirs]) {
    void commitLedger({ uid: 'lin' }, { trades: legs.map(savedVersion) });
    await waitFor(() => expect(legCount()).toBe(2));
    void endConflict();
    await waitFor(() => expect(legCount()).toBe(0));
  }
});

test('the ledger names a change that the server denied', async () => {
  const denied = afterDenial(afterEdit(undefined, savedVersion(planOf()), 'edit', 0), 'edit');
  const device = { 'ringwood/demo-fixture/ledger/v1/lin/plans/0': packChunk(COLLECTIONS.plans, [denied]) };
  await launch('/ledger', { device, isOnline: false });
  await press('Keep as is');
  expect(await findText(/^The server did not accept this.*000001/)).toBeOnTheScreen();
});

test('a fee that is more than "Sell all" brings in is refused', async () => {
  await launch('/trade/new?fund=000001&type=sell');
  fireEvent.press(await findText('Sell all'));
  await type('NAV', '1');
  await type('Fee (¥)', '9000000');
  await press('Save trade');
  expect(await findText('Not saved. Check the marked field.')).toBeOnTheScreen();
});

test('offline, a buy of a fund that the device has never opened is saved, to be priced later', async () => {
  await launch('/trade/new?fund=000009', { isOnline: false });
  await type('Amount (¥)', '500');
  await findText(/it will be priced later/);
  await press('Save trade');
  expect(await findText(/^Buy 000009 .* ¥500\.00/)).toBeOnTheScreen();
});

test('online, a buy of a fund that does not exist is refused', async () => {
  await launch('/trade/new?fund=000009');
  await type('Amount (¥)', '500');
  await findText('No fund has the code 000009.');
  await press('Save trade');
  expect(await findText('Not saved. Check the marked field.')).toBeOnTheScreen();
});

test('offline, the picker offers the funds held', async () => {
  await launch('/trade/new', { isOnline: false });
  await press('Fund: Choose a fund');
  expect(await findText('柏川现金宝货币')).toBeOnTheScreen();
});

test('a dividend on a fund that was never held is warned about', async () => {
  await launch('/trade/new?fund=000003&type=dividend&amount=5', { docs: storedInFirestore('v4-dividends') });
  expect(await findText(/had not held this fund/)).toBeOnTheScreen();
});

test.each([
  ['000001', 1],
  ['000002', 0],
])('an overwritten edit heads only its own holding: %s', async (code, count) => {
  await launch(`/ledger/${code}`, { isOnline: false });
  await findText('Your position');
  expect(screen.queryAllByText('Restore mine')).toHaveLength(count);
});

test("plans that are opened from one account confirm only that account's instalments", async () => {
  await launch('/ledger/plans?account=bank');
  await findText('Let your ledger keep up');
  await commit({
    plans: ['default', 'bank'].map((id) => savedVersion(planOf({ id, accountId: id, pausedOn: '2024-03-01' }))),
  });
  await press('Confirm all');
  const confirmed = () => storedTrades().flatMap(({ id, accountId }) => (id.startsWith('plan-') ? accountId : []));
  await waitFor(() => expect(confirmed()).toEqual(['bank', 'bank']));
});

test('an account takes its own discount, and not the name of the total', async () => {
  await launch('/ledger/accounts');
  await press('Add account');
  await type('Platform', 'all accounts');
  await press('Save account');
  await findText(/The app uses that name itself/);
  await type('Platform', 'Bank');
  await type('Share of the list buying fee (%)', '100');
  await press('Save account');
  await findLabel('Edit Bank');
  expect(useLedgerStore.getState().stored.accounts.versions).toMatchObject([
    { item: { name: 'Bank', buyFeeShareBp: 10_000 } },
  ]);
});

test('an estimate that arrives while its field has the cursor is not typed onto', async () => {
  await launch('/trade/new?fund=000001&date=2024-03-04');
  const nav = await findLabel('NAV');
  await findText(/1\.0000/);
  expect(nav).toHaveDisplayValue('1.0000');
  const afterCutoff = await findText('Ordered after 15:00');
  fireEvent.press(afterCutoff);
  fireEvent(nav, 'focus');
  fireEvent.press(afterCutoff);
  await findText(/1\.0000/);
  expect(nav).toHaveDisplayValue('');
  fireEvent(nav, 'blur');
  expect(nav).toHaveDisplayValue('1.0000');
});

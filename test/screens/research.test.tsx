import { act, fireEvent, screen, testRouter, waitFor } from 'expo-router/testing-library';
import { packRows, unpackRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { useScreenerStore } from '@/stores/funds/screener';
import { useTrays } from '@/stores/funds/trays';
import { storedInFirestore } from '../support/fixtures';
import { findLabel, findText, launch } from './launch';

const server = storedInFirestore('v1');
const FUND = paths.fund('000001');

async function press(label) {
  const button = await findLabel(label);
  await act(async () => fireEvent.press(button));
}

test("a fund whose profile fails to load says so, and shows it after 'Try again'", async () => {
  const failing = { then: (_, reject) => reject(new Error('unavailable')) };
  await launch('/fund/000001', { isGuest: true, docs: { [FUND]: failing } });
  await findText(/score, fees, managers and holdings could not be loaded/);
  fetchDoc.mockImplementation(async (path) => server[path] ?? null);
  await press('Try again');
  expect(await findText('岳松食品')).toBeOnTheScreen();
});

test('a fund that was open before an import is brought up to date as soon as Rankings are', async () => {
  await launch('/fund/000001', { isGuest: true });
  await findLabel('Manager: 王磊');
  const { sets, ...status } = server[paths.status];
  const imported = {
    [paths.status]: { ...status, sets: { ...sets, research: { ...sets.research, lastGoodAtMs: Date.now() } } },
    [FUND]: { ...server[FUND], score: 77 },
  };
  fetchDoc.mockImplementation(async (path) => imported[path] ?? server[path] ?? null);
  await act(async () => jest.advanceTimersByTime(10_000));
  testRouter.push('/rankings');
  await findText(/^The top 100/);
  testRouter.back();
  expect(await findLabel('Score: 77')).toBeOnTheScreen();
});

test('a fund says when its history is shorter than the period or has no fall, and what its feed lacks', async () => {
  await launch('/fund/000001?period=3y', { isGuest: true });
  await findLabel(/^Return since 2023-08-01: /);
  for (const words of [
    /do not go back that far/,
    '样本300 price only',
    'It has never fallen',
    /does not give the fees/,
    /does not give their industries/,
  ])
    expect(await findText(words)).toBeOnTheScreen();
});

test('a money fund has a yield, and no NAV, drawdown or Sharpe ratio', async () => {
  await launch('/fund/000002', { isGuest: true });
  await findText('What it costs');
  expect(await findLabel(/^7-day yield/)).toBeOnTheScreen();
  expect(screen.queryByText(/Unit NAV|drawdown|Sharpe/i)).toBeNull();
});

test('a filter is saved under a name, applied with its order, and deleted', async () => {
  await launch('/funds', { isGuest: true });
  await press('Top rated');
  await press('Save filter');
  await press('Save');
  await findText(/^Enter a name/);
  fireEvent.changeText(await findLabel('Name'), 'Best');
  await press('Save');
  await waitFor(() => expect(useScreenerStore.getState().saved).toHaveLength(1));

  await press('Remove Score ≥ 75');
  await act(async () => useScreenerStore.setState({ order: { figure: 'sizeBn', isDescending: true } }));
  await press('Best');
  await findLabel('Sort: Score');
  await press('Remove Score ≥ 75');
  await press('Saved filters');
  await press('Delete Best');
  await waitFor(() => expect(useScreenerStore.getState().saved).toEqual([]));
});

test("a link to a comparison shows its funds, and leaves the user's own tray alone", async () => {
  await launch('/compare/funds?codes=000001,000002&period=3y', { isGuest: true });
  await findText('柏川现金宝货币 since 2024-03-01');
  await press('Remove 松岳成长股票');
  await findText('Add one more');
  expect(useTrays.getState().funds).toEqual([]);
});

test("a comparison's figures come from the NAVs that it charts, so a document of 0.2.1 lacks none", async () => {
  const docs = { [FUND]: { ...server[FUND], return1m: 0.5 } };
  await launch('/compare/funds?codes=000001,000002', { isGuest: true, docs });
  expect(await findLabel(/松岳成长股票 \+33\.33%/)).toBeOnTheScreen();
  expect(await findLabel(/6 months.*: 松岳成长股票 \+/i)).toBeOnTheScreen();
});

test('a comparison with a fund that the market does not have says so', async () => {
  await launch('/compare/funds?codes=000001,999999', { isGuest: true });
  expect(await findText('One of them is not in the market data')).toBeOnTheScreen();
});

test("a fund reads my other funds' stocks only when the overlap is asked for", async () => {
  const copies = [paths.fund, paths.navHistory, paths.navRecent].map((pathOf) => [
    pathOf('000009'),
    { ...server[pathOf('000001')], code: '000009' },
  ]);
  await launch('/fund/000009', { docs: Object.fromEntries(copies) });
  fetchDoc.mockClear();
  await findText('Would it add anything?');
  expect(fetchDoc).not.toHaveBeenCalledWith(FUND);
  await press('Check the stock overlap');
  expect(await findLabel(/^Its weight in stocks you already hold: 10\.50%/)).toBeOnTheScreen();
});

test("the share classes among a stock's holders of 0.2.1 are not taken for silent funds", async () => {
  const path = paths.stockHolders('600002', 0);
  await launch('/stock/600002', { isGuest: true, docs: { [path]: { ...server[path], holderCount: 2 } } });
  await findText(/Held by 1 fund/);
  expect(screen.queryByLabelText('Include funds with no recent NAV')).toBeNull();
});

test("a stock's holders leave out a silent fund until it is asked for", async () => {
  const path = paths.stockHolders('600002', 0);
  const holder = {
    code: '000004',
    name: '枫溪先锋股票',
    type: 'equity',
    weightPct: 9,
    reportDate: '2021-03-31',
    isSilent: true,
  };
  const packed = packRows([holder, ...unpackRows(server[path].packed)]);
  await launch('/stock/600002', { isGuest: true, docs: { [path]: { ...server[path], holderCount: 2, packed } } });
  await findText(/Held by 1 fund/);
  expect(screen.queryByText(holder.name)).toBeNull();
  await press('Include funds with no recent NAV');
  await findText(/Held by 2 funds/);
  expect(await findText(holder.name)).toBeOnTheScreen();
});

import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { foldPositions } from '@/core/ledger/accounting/fold';
import { dailyResultsOf } from '@/core/ledger/reports/dailyResults';
import { ledgerOf } from '@/core/ledger/reports/holdings';
import { fetchPage } from '@/lib/common/firebase/pages';
import { storedInFirestore } from '../support/fixtures';
import { findLabel, findText, launch } from './launch';

jest.mock('@/core/ledger/accounting/fold', () => ({
  foldPositions: jest.fn(jest.requireActual('@/core/ledger/accounting/fold').foldPositions),
}));
jest.mock('@/core/ledger/reports/dailyResults', () => ({
  ...jest.requireActual('@/core/ledger/reports/dailyResults'),
  dailyResultsOf: jest.fn(jest.requireActual('@/core/ledger/reports/dailyResults').dailyResultsOf),
}));
jest.mock('@/core/ledger/reports/holdings', () => ({
  ledgerOf: jest.fn(jest.requireActual('@/core/ledger/reports/holdings').ledgerOf),
}));

const press = async (label) => fireEvent.press(await findLabel(label));

test('hiding the amounts leaves none on Home, not even in its chart', async () => {
  await launch('/');
  await findText('My biggest movers');
  await press('Hide amounts');
  expect(await findLabel(/^My P\/L chart/)).toBeOnTheScreen();
  expect([...screen.queryAllByText(/¥\d/), ...screen.queryAllByLabelText(/¥\d/)]).toEqual([]);
});

test('screens share the ledger’s sums, and a covered one catches up only when it is shown', async () => {
  await launch('/', { isOnline: false });
  await findLabel('Market value: ¥23,001.00');
  [ledgerOf, dailyResultsOf].forEach((report) => report.mockClear());
  await press('Ledger');
  fireEvent.press(await findText('Real return'));
  await findLabel(/^Paid in/);
  expect(ledgerOf).not.toHaveBeenCalled();

  await act(async () => router.push('/trade/new?fund=000001&date=2024-03-04'));
  fireEvent.changeText(await findLabel('Amount (¥)'), '1000');
  expect(foldPositions).toHaveBeenCalled();
  foldPositions.mockClear();
  await press('Save trade');
  await findLabel('Units held: 4,000.00');
  expect(foldPositions).not.toHaveBeenCalled();
  expect(dailyResultsOf).not.toHaveBeenCalled();

  await act(async () => router.dismissAll());
  expect(await findLabel('Market value: ¥24,001.00')).toBeOnTheScreen();
  expect(dailyResultsOf).toHaveBeenCalledTimes(1);
});

test('with no estimate, a holding shows its index’s move and the total stays at the last NAV', async () => {
  const stored = storedInFirestore('v1');
  const docs = {
    ...Object.fromEntries(Object.keys(stored).flatMap((path) => (/estimate/i.test(path) ? [[path, null]] : []))),
    'navRecent/000001': { ...stored['navRecent/000001'], indexCode: '000300' },
  };
  await launch('/ledger', { docs });
  expect(await findText(/^Index 样本300 [+-].*% · 03-05 .* not in totals$/)).toBeOnTheScreen();
  expect(await findText('on 2024-03-04')).toBeOnTheScreen();
});

test('a tab that is rendered ahead asks the server for nothing, and screen readers skip it until it is opened', async () => {
  await launch('/');
  await findText('My biggest movers');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  fetchPage.mockClear();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(fetchPage).not.toHaveBeenCalled();
  expect(screen.queryByText('Rankings')).toBeNull();
  await press('Funds');
  expect(await findText('Rankings')).toBeOnTheScreen();

  await act(async () => fireEvent(screen.getByLabelText('Circles'), 'pressIn'));
  await waitFor(() => expect(fetchPage).toHaveBeenCalled());
});

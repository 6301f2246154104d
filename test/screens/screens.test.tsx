import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, RefreshControl } from 'react-native';
import { fetchDoc, missingSettings } from '@/lib/common/firebase/firebase';
import { findLabel, findText, launch } from './launch';

test.each([
  ['/', '收评'],
  ['/funds', /^000001 · Equity/],
  ['/tools', '¥23,001.00'],
  ['/fund/000001', '+33.33%'],
  ['/fund/000002', /income per 10,000 units: 0.5000/],
  ['/ledger', 'Realised P/L'],
  ['/ledger/000001', 'Unit split'],
  ['/trade/new', 'Save trade'],
  ['/trade/bought', '¥3,015.00'],
  ['/backtest?mix=000001:100', '松岳成长股票'],
  ['/backtest/result?mix=000001:100&from=2024-01-02&to=2024-03-04', '+42.22%'],
  ['/drafts', 'All in growth'],
  ['/rankings', 'Nothing to rank'],
  ['/watchlist', 'NAV 1.0000'],
  ['/compare/funds', 'Correlation'],
  ['/compare/managers', 'Funds now'],
  ['/manager', /^柏川基金/],
  ['/manager/m1', '+42.22%'],
  ['/stock', 'Berkshire'],
  ['/stock/600002', '8.50%'],
  ['/favourite-stocks', '岳松食品'],
  ['/institution', '林海养老投资'],
  ['/institution/linhai', 'Sold out'],
  ['/fear-greed', 'Extreme greed'],
  ['/stock-bond', '5.50%'],
  ['/valuation', '12.50'],
  ['/valuation/000300', /shorter than ten years/],
  ['/news', '收评'],
  ['/news/n%2F1', '第二段'],
  ['/dca?fund=000001', 'Final value'],
  ['/dca/result?fund=000001', 'Against a lump sum'],
])('the data screen %s shows its content, its as-of time and the disclaimer', async (route, words) => {
  await launch(route);
  for (const text of [words, /As of 202[34]-/, /not investment advice/]) expect(await findText(text)).toBeOnTheScreen();
});

test.each([
  ['/', 'Add first trade'],
  ['/circles', 'Open a circle above, and write its first post.'],
  ['/me', 'You are browsing as a guest'],
  ['/drafts', 'Run a backtest'],
  ['/sign-in', 'Forgot your password?'],
  ['/nowhere', 'No such page'],
])('a guest at %s is told what to do next', async (route, words) => {
  await launch(route, { isGuest: true });
  expect(await findText(words)).toBeOnTheScreen();
});

test('pulling Home down brings new quotes, and a pull that fails keeps them', async () => {
  await launch('/', { isGuest: true });
  await findText('4,221.00');
  const pull = () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  const usual = fetchDoc.getMockImplementation();
  fetchDoc.mockImplementation(async (path) => JSON.parse(JSON.stringify(await usual(path)).replace('4221', '4250')));
  pull();
  expect(await findText('4,250.00')).toBeOnTheScreen();

  fetchDoc.mockClear().mockRejectedValue(new Error('unavailable'));
  pull();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(fetchDoc).toHaveBeenCalledWith('market/quotes');
  expect(await findText('4,250.00')).toBeOnTheScreen();
});

test('a build with no Firebase settings names them', async () => {
  missingSettings.mockReturnValueOnce(['apiKey']);
  await launch('/', { isGuest: true });
  expect(await findText(/without these settings: apiKey/)).toBeOnTheScreen();
});

test("a trade takes its fund from the sheet, and its date from the system's picker with that day's NAV", async () => {
  await launch('/trade/new');
  fireEvent.press(await findLabel('Fund: Choose a fund'));
  fireEvent.press(await findText('松岳成长股票'));
  fireEvent.press(await findLabel(/^Date: /));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => picker.onValueChange({}, new Date(2024, 2, 1, 23, 30)));
  if (Platform.OS === 'ios') fireEvent.press(await findLabel('Done'));

  fireEvent.changeText(await findLabel('Amount (¥)'), '900');
  expect(await findLabel('At NAV: 0.9000')).toBeOnTheScreen();
  fireEvent.press(await findLabel('Save trade'));
  expect(await findLabel('Units held: 4,000.00')).toBeOnTheScreen();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, testRouter, waitFor } from 'expo-router/testing-library';
import { paths } from '@/core/common/documents/paths';
import { packCatalogue } from '@/core/funds/catalogue/shards';
import { packSeries } from '@/core/market/navSeries';
import { useFundChoices } from '@/hooks/funds/useFundSearch';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { queryClient, refreshShownData } from '@/lib/common/queries';
import { useRecentPicks } from '@/stores/funds/recentPicks';
import { useSession } from '@/stores/user/session';
import { storedInFirestore } from '../support/fixtures';
import { seriesOf } from '../support/market';
import { findLabel, findText, launch } from './launch';

const FUNDS = [
  { code: '000001', name: '松岳成长股票A', family: '000001', sizeBn: 2, company: '松岳基金' },
  { code: '000003', name: '松岳成长股票C', family: '000001', sizeBn: 1, company: '松岳基金' },
  { code: '000004', name: '枫溪先锋股票', navDate: '2021-06-01', isSilent: true, return1y: 0.9 },
].map((fund) => ({ type: 'equity', navDate: '2024-03-04', return1y: 0.1, tenureYears: 10, ...fund }));

const server = storedInFirestore('v1');

function docsOf(funds) {
  const docs = packCatalogue(funds, '2024-03-04', { syllables: '[["WANG","王"],["LEI","磊"]]' }).map((doc) => ({
    ...doc,
    hash: JSON.stringify(doc),
  }));
  return {
    ...Object.fromEntries(docs.map((doc, place) => [paths.catalogue[place], doc])),
    [paths.status]: { ...server[paths.status], catalogueHashes: docs.map(({ hash }) => hash) },
  };
}

const docs = docsOf(FUNDS);
const type = async (text) => fireEvent.changeText(await findLabel('Search funds'), text);

beforeEach(() => useRecentPicks.setState({ picks: [] }));

test('the screener has a family once, its other class is one tap away, and a silent fund must be asked for', async () => {
  await launch('/funds', { isGuest: true, docs });
  await findText('1 fund');
  fireEvent.press(await findLabel('Filters'));
  fireEvent.press(await findLabel('Include funds with no recent NAV'));
  fireEvent.press(await findLabel('Show 2 funds'));
  expect(await findText('No recent NAV')).toBeOnTheScreen();

  fireEvent.press(await findLabel('松岳成长股票C 000003'));
  expect(screen).toHavePathname('/fund/000003');
});

test.each([
  ['wanglei', '王磊', '/manager/m1'],
  ['岳松 食品', '岳松食品', '/stock/600002'],
  ['样本', '样本300', '/valuation/000300'],
  ['松岳基金', '松岳基金', '/company/松岳基金'],
])('the main search for %s finds %s', async (text, name, pathname) => {
  await launch('/funds', { isGuest: true, docs });
  await type(text);
  fireEvent.press(await findText(name));
  expect(decodeURI(screen.getPathname())).toBe(pathname);
});

test('a pick is offered again under the empty box, until its user signs out', async () => {
  await launch('/funds', { docs });
  await type('成长');
  fireEvent.press(await findText('松岳成长股票A'));
  testRouter.back();
  await type('');
  expect(await findLabel('Recent: 松岳成长股票A')).toBeOnTheScreen();
  await act(async () => useSession.setState({ account: null }));
  expect(useRecentPicks.getState().picks).toEqual([]);
});

test("a device with 0.2.1's catalogue takes the new one, and after that downloads only changed figures", async () => {
  await launch('/funds', { docs });
  await findText('松岳成长股票C');
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('market/v1/catalogue/16'));

  const nextDay = docsOf(FUNDS.map((fund) => ({ ...fund, return1y: 0.25 })));
  fetchDoc.mockClear().mockImplementation(async (path) => nextDay[path] ?? server[path] ?? null);
  await act(async () => void refreshShownData());
  await findText('+25.00%');
  expect(fetchDoc.mock.calls.flat().filter((path) => path.startsWith('catalogue'))).toEqual(['catalogue/figures-0']);
});

test('with no network and no catalogue, a picker offers its suggested funds and searches them', async () => {
  await launch('/me', { isGuest: true, isOnline: false });
  await findText('Me');
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  const { result, rerender } = renderHook((text) => useFundChoices(text, FUNDS), { wrapper, initialProps: '' });
  const codes = () => result.current.data.rows.map((row) => result.current.data.fundAt(row).code);
  await waitFor(() => expect(result.current.hasFailed).toBe(true));
  expect(codes()).toEqual(['000001', '000003', '000004']);
  rerender('松岳c');
  expect(codes()).toEqual(['000003']);
});

test('a silent fund is never the best of a comparison', async () => {
  const withNavs = (code, rows) => {
    const { history, recent } = packSeries(seriesOf(rows));
    return {
      [paths.navHistory(code)]: { ...server[paths.navHistory(code)], packed: history },
      [paths.navRecent(code)]: { ...server[paths.navRecent(code)], type: 'equity', packed: recent },
    };
  };
  const first = ['2023-08-01', 1];
  await launch('/compare/funds?codes=000001,000002', {
    isGuest: true,
    docs: { ...withNavs('000001', [first, ['2024-01-02', 1.3]]), ...withNavs('000002', [first, ['2024-03-04', 1.01]]) },
  });
  await findText(/never marked best.* 松岳成长股票.2024-01-02$/);
  expect(await findLabel('Return · 1 month: 松岳成长股票 +30.00%, 柏川现金宝货币 +1.00%')).toBeOnTheScreen();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { packRows } from '@/core/common/documents/packedRows';
import { packCurve } from '@/core/market/packedCurve';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { fetchPage } from '@/lib/common/firebase/pages';
import { overNetwork } from '@/lib/common/network';
import { refreshShownData } from '@/lib/common/queries';
import { storedInFirestore } from '../support/fixtures';
import { findLabel, findText, launch } from './launch';

const INDEX = storedInFirestore('v1')['indices/000300'];
const curveOf = (...values) => packCurve({ days: values.map((_, place) => 19_784 + place), values }, 2);
const indexWith = (curves) => ({ ...INDEX, curves: { ...INDEX.curves, ...curves } });

const quoteOf = (code, time, price = 100) => ({
  code,
  name: `Index ${code}`,
  price,
  changePct: 1.5,
  atMs: Date.parse(`${time}+08:00`),
});
const QUOTES = [
  quoteOf('000300', '2024-03-05T10:30', 4263),
  quoteOf('old', '2024-03-01T15:00'),
  ...Array.from({ length: 11 }, (_, place) => quoteOf(`n${place}`, '2024-03-05T10:30')),
];
const quoted = { 'market/quotes': { packed: packRows(QUOTES) } };

const PB_ALERT = { kind: 'alert', about: 'index', indexCode: '000300', indexName: 'CSI 300', measure: 'pb' };
const alerted = {
  'users/lin/alertWishes/mine': { indexLevels: ['pb:20:000300'] },
  'users/lin/inbox/a': {
    id: 'a',
    at: 1000,
    isRead: true,
    fromId: null,
    news: { ...PB_ALERT, percentile: 20, reading: 5, date: '2024-03-05' },
  },
};

/** The props of the screen's virtualised list, which draws only its first rows. */
const list = () => screen.UNSAFE_root.findAll(({ props }) => props.keyExtractor && props.data).at(-1).props;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function restartOffline(route) {
  await wait(100);
  const device = Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  screen.unmount();
  await launch(route, { device, isOnline: false });
}

test('an old quote shows its own date, and the quotes past twelve are one tap away', async () => {
  await launch('/', { isGuest: true, docs: quoted });
  expect(await findText('As of 2024-03-01')).toBeOnTheScreen();
  fireEvent.press(await findText('All 13 quotes'));
  await findText('000300');
  expect(list().data).toEqual(QUOTES);
});

test('a quote opens on its live price, even for an index with no history', async () => {
  await launch('/valuation/000300?view=close', { docs: quoted });
  expect(await findLabel('Latest · 2024-03-05 10:30: 4,263.00')).toBeOnTheScreen();
  expect(await findText('Close · 2024-03-04')).toBeOnTheScreen();
  act(() => router.push('/valuation/n10?view=close'));
  expect(await findLabel('Latest · 2024-03-05 10:30: 100.00')).toBeOnTheScreen();
});

test('an index whose PE has turned negative is not called cheap', async () => {
  const docs = { 'indices/000300': indexWith({ pe: curveOf(20, 10, -80), pePct: curveOf(30, 30) }) };
  await launch('/valuation/000300', { docs });
  expect(await findText(/^A PE at or below zero comes from losses/)).toBeOnTheScreen();
  expect(screen.queryByText('Cheap')).toBeNull();
});

test('Stock-Bond names its index', async () => {
  await launch('/stock-bond');
  expect(await findText(INDEX.name)).toBeOnTheScreen();
});

test('a PB alert opens the PB view, and never on the older figures that the device has', async () => {
  await launch('/valuation/000300?view=pb', { docs: alerted });
  const oldLabel = (await findLabel(/^PB · /)).props['aria-label'];
  const usual = fetchDoc.getMockImplementation();
  const fresh = indexWith({ pb: curveOf(2, 0.77), pbPct: curveOf(50, 5) });
  fetchDoc.mockImplementation((path) =>
    path === 'indices/000300' ? new Promise((resolve) => setTimeout(resolve, 2000, fresh)) : usual(path),
  );
  act(() => router.replace('/inbox'));
  fireEvent.press(await findText(/fell below 20%/));
  await wait(1000);
  expect([oldLabel, screen.queryByLabelText(/^PB · /)]).toEqual([expect.not.stringContaining('0.77'), null]);
  expect(await findLabel(/^PB · .*: 0.77$/)).toBeOnTheScreen();
});

test('the inbox and the alerts are still there after an offline restart', async () => {
  await launch('/inbox', { docs: alerted });
  await findText(/fell below 20%/);
  act(() => router.push('/alerts'));
  await findText(/crosses 20%/);

  await restartOffline('/inbox');
  expect(await findText(/fell below 20%/)).toBeOnTheScreen();
  act(() => router.push('/alerts'));
  expect(await findText(/crosses 20%/)).toBeOnTheScreen();
  expect(await findText(/^Offline/)).toBeOnTheScreen();
});

test('older news that was listed once is listed, and opens, after an offline restart', async () => {
  const articles = Array.from({ length: 11 }, (_, place) => ({
    id: `n${place}`,
    title: `Title ${place}`,
    body: `Body ${place}`,
    source: 'Wire',
    publishedAt: new Date(Date.UTC(2024, 2, 20 - place)).toISOString(),
  }));
  await launch('/about/terms');
  await findText(/Terms/);
  fetchPage.mockImplementation(async (_, after) => ({ docs: after ? articles.slice(10) : articles.slice(0, 10) }));
  act(() => router.push('/news'));
  await findText('Title 0');
  act(() => list().onEndReached());
  await wait(100);

  await restartOffline('/news');
  await findText(/^Offline/);
  await wait(100);
  expect(list().data).toEqual(articles);
  act(() => router.push('/news/n10'));
  expect(await findText('Body 10')).toBeOnTheScreen();
});

test('a server that hangs is flagged within seconds, and is not asked twice', async () => {
  await launch('/inbox', { docs: alerted });
  await findText(/fell below 20%/);
  // The launch's own requests end first.
  await wait(25_000);
  fetchPage.mockClear().mockImplementation(() => overNetwork(() => new Promise(() => {})));
  act(() => void refreshShownData());
  await wait(1000);
  expect(screen.queryByText(/Data delayed/)).toBeNull();
  await wait(8000);
  expect(screen.getByText(/Data delayed/)).toBeOnTheScreen();
  await wait(65_000);
  expect(fetchPage).toHaveBeenCalledTimes(1);
});

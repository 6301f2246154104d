import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { epochDay, isoDate } from '@/core/common/dates';
import { listingOf } from '@/core/portfolios/record/listing';
import { placeholderRecord, recordPath, stateAfter } from '@/core/portfolios/record/record';
import { resultsOf } from '@/core/portfolios/record/results';
import { withGrowth } from '@/core/portfolios/record/timing';
import { askForNotifications } from '@/lib/user/notifications';
import { editDraft } from '@/lib/portfolios/drafts';
import { appendLogEntry, OutdatedError, StatusChangedError } from '@/lib/portfolios/log';
import { shareImageOf } from '@/lib/common/device/shareImage';
import { calendar, marketOf } from '../support/market';
import { writeWithinQuota } from '@/lib/community/quota';
import { useLedgerStore } from '@/stores/ledger/ledger';
import { ALL_IN, asReleased, draftBy, followOf, published, SIXTY_FORTY } from '../support/portfolios';
import { findLabel, findText, launch } from './launch';

jest.mock('@/lib/portfolios/drafts');
jest.mock('@/lib/portfolios/log', () => ({ ...jest.requireActual('@/lib/portfolios/log'), appendLogEntry: jest.fn() }));
jest.mock('@/lib/common/device/shareImage', () => ({ shareImageOf: jest.fn() }));
jest.mock('@/lib/common/firebase/writes', () => ({ serverNow: Date.now, writeFields: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

const on = (date) => Date.parse(`2024-${date}T10:00+08:00`);
const press = async (label) => fireEvent.press(await findLabel(label));
const type = async (label, text) => fireEvent.changeText(await findLabel(label), text);

const days = calendar.filter((day) => day >= epochDay('2024-01-02') && day <= epochDay('2024-03-04'));
const stepUp = (day) => (day < epochDay('2024-02-01') ? 1 : day < epochDay('2024-03-01') ? 1.1 : 1.65);
const FEES = { buyFeePct: 1.5, sellFeePct: '0:1.5;7:0.5' };
const STOCKS = withGrowth(
  marketOf(
    days.map((day) => [isoDate(day), stepUp(day)]),
    FEES,
  ),
);
const MARKET = { calendar, marketDay: days.at(-1), funds: new Map([['000001', STOCKS]]) };
const STEPS = [
  [on('01-02'), ALL_IN],
  [on('02-20'), SIXTY_FORTY, 'Taking some off'],
];

/** The server's record has seen the first `derivedCount` entries. */
function liveDocs(ownerId, steps = STEPS, { id = 'live', name = 'Steady', derivedCount = steps.length } = {}) {
  const { portfolio, log, docs } = published(draftBy(ownerId, 0, { id, name }), steps);
  const seen = log.slice(0, derivedCount);
  if (seen.length === 0) return docs;
  const record = { ...placeholderRecord(portfolio), ...stateAfter(seen.at(-1)), ...resultsOf(seen, MARKET) };
  const fundNames = { '000001': '松岳成长股票', '000002': '柏川现金宝货币' };
  return {
    ...docs,
    [recordPath(portfolio)]: {
      ...record,
      ...listingOf(portfolio, record, { displayName: 'Zhou Heng' }),
      publishedAtMs: log[0].at,
      marketDate: '2024-03-04',
      fundNames,
    },
  };
}

const ZHOU = {
  'users/zhou': {
    id: 'zhou',
    displayName: 'Zhou Heng',
    role: 'planner',
    avatarUrl: null,
    createdAt: 0,
    bannedUntil: null,
    deleted: false,
    recordSummary: {
      liveCount: 1,
      closedCount: 1,
      gainCount: 2,
      meanReturn: 0.25,
      bestReturn: 0.4,
      worstReturn: 0.1,
      longestAgeDays: 61,
    },
  },
};
const FOLLOW = Object.fromEntries([followOf('lin', { ownerId: 'zhou', id: 'live' }, on('02-10'))]);
const DOCS = {
  ...ZHOU,
  ...liveDocs('zhou'),
  ...liveDocs('zhou', [...STEPS, [on('02-26'), {}]], { id: 'old', name: 'Gave up' }),
};

test.each([
  ['/portfolios', 'All in growth'],
  ['/portfolios?list=followed', '+43.00%'],
  ['/portfolios?list=discover', '+42.57%'],
  ['/portfolio/zhou~live', 'At the NAV of 2024-02-21'],
  ['/portfolio/zhou~old', /^2024-01-02 to 2024-02-27/],
  ['/portfolio/zhou~nothing', 'This portfolio is not available'],
  ['/portfolio/nonsense', 'This portfolio is not available'],
])('%s shows its content, its as-of time and the disclaimer', async (route, words) => {
  await launch(route, { docs: { ...DOCS, ...FOLLOW } });
  for (const text of [words, /As of 2024-/, /not investment advice/]) expect(await findText(text)).toBeOnTheScreen();
});

test.each([
  ['/portfolios', 'Run a backtest'],
  ['/portfolios?list=followed', 'You follow none yet'],
  ['/portfolios?list=discover', 'None is that old yet'],
  ['/portfolio/lin~mix/edit', /only by its owner/],
  ['/portfolio/lin~mix/rebalance', /only by its owner/],
])('a guest at %s is told what to do next', async (route, words) => {
  await launch(route, { isGuest: true });
  expect(await findText(words)).toBeOnTheScreen();
});

test('a profile lists closed portfolios beside live ones', async () => {
  await launch('/user/zhou', { docs: DOCS });
  for (const text of ['Steady', 'Gave up', 'Closed', /1 live and 1 closed/])
    expect(await findText(text)).toBeOnTheScreen();
});

test('a follower sees drifted weights, their own return, and what a sum would take', async () => {
  await launch('/portfolio/zhou~live', { docs: { ...DOCS, ...FOLLOW } });
  for (const label of [
    'Return after fees: +42.57%',
    'Since I followed: +29.80%, Followed on 2024-02-10 · +30.00% before fees',
    '松岳成长股票: Target 60.00%, Now 69.23%, Earned +42.57%',
    'Against doing nothing: -20.20 points, After fees, so far',
    /^Turnover: 40.00%/,
    '松岳成长股票: Before 100.00%, After 60.00%',
    'Unfollow',
  ])
    expect(await findLabel(label)).toBeOnTheScreen();
  await press('What would this take?');
  await type('Sum to invest', '25,000.01');
  expect(await findLabel(/^松岳成长股票: ¥15,000.01/)).toBeOnTheScreen();
  await type('Sum to invest', '-5');
  expect(await findText('This cannot be negative.')).toBeOnTheScreen();
});

test('a double tap follows once, and permission is asked then and not before', async () => {
  await launch('/portfolio/zhou~live', { docs: DOCS });
  await findLabel('Follow');
  await waitFor(() => expect(screen.getByLabelText('Follow')).toBeEnabled());
  expect(askForNotifications).not.toHaveBeenCalled();
  const button = await findLabel('Follow');
  fireEvent.press(button);
  fireEvent.press(button);
  await waitFor(() => expect(askForNotifications).toHaveBeenCalledTimes(1));
  expect(writeWithinQuota.mock.calls.flatMap(([, { docs }]) => Object.entries(docs))).toEqual([
    followOf('lin', { ownerId: 'zhou', id: 'live' }, expect.any(Number)),
  ]);
});

test.each([
  [0, /^The record starts/],
  [1, /^A rebalance is pending/],
])('entries show as pending while the server has worked out only %i of them', async (derivedCount, words) => {
  await launch('/portfolio/lin~live', { docs: liveDocs('lin', STEPS, { derivedCount }) });
  for (const text of [words, 'Pending the next NAV']) expect(await findText(text)).toBeOnTheScreen();
  expect(await findLabel(/^柏川现金宝货币: Target 40.00%/)).toBeOnTheScreen();
});

test('a released draft is published privately, after the warning', async () => {
  await launch('/portfolios');
  await press('Publish as live');
  expect(await findText(/The record is permanent/)).toBeOnTheScreen();
  fireEvent.press(await findText('Private'));
  await press('Publish privately');
  await waitFor(() => expect(screen).toHavePathname('/portfolio/lin~mix'));
  expect(appendLogEntry.mock.calls).toMatchObject([
    [undefined, { id: 'mix', seq: 0 }, { after: ALL_IN, isPublic: false }],
  ]);
});

test('offline, an owner is told why they cannot rebalance', async () => {
  await launch('/portfolio/lin~live', { docs: liveDocs('lin') });
  await findLabel('Rebalance');
  act(() => onlineManager.setOnline(false));
  expect(await findText(/^You are offline/)).toBeOnTheScreen();
  expect(await findLabel('Rebalance')).toBeDisabled();
});

test('a rebalance starts from the drifted weights, must total 100%, and is shown again if another device got there first', async () => {
  const docs = liveDocs('lin');
  await launch('/portfolio/lin~live/rebalance', { docs });
  await type('Weight of 松岳成长股票', '70');
  await press('Review rebalance');
  expect(await findText(/must total 100%. They now total 100.77%/)).toBeOnTheScreen();
  await type('Weight of 柏川现金宝货币', '30');
  await type('Note (optional)', ' More growth ');
  await press('Review rebalance');
  for (const label of ['松岳成长股票: Before 69.23%, After 70.00%', 'Share sold: 0.66%', /^Cost to a follower: \d/])
    expect(await findLabel(label)).toBeOnTheScreen();

  appendLogEntry.mockRejectedValueOnce(
    new OutdatedError({ ...docs['users/lin/portfolios/live'], seq: 3, target: ALL_IN }),
  );
  await press('Record rebalance');
  expect(await findText(/has changed since you opened it/)).toBeOnTheScreen();
  expect(await findLabel('松岳成长股票: Before 100.00%, After 70.00%')).toBeOnTheScreen();
  await press('Record rebalance');
  await waitFor(() => expect(screen).toHavePathname('/portfolio/lin~live'));
  const entry = { after: { '000001': 7000, '000002': 3000 }, note: 'More growth', isPublic: true };
  expect(appendLogEntry.mock.lastCall).toMatchObject([undefined, { seq: 3 }, entry]);
});

test('once another device has closed the portfolio, the sheet says so and its button is disabled', async () => {
  await launch('/portfolio/lin~live/rebalance', { docs: liveDocs('lin') });
  await findLabel('Weight of 柏川现金宝货币');
  await press('Review rebalance');
  appendLogEntry.mockRejectedValueOnce(new StatusChangedError({ status: 'closed' }));
  await press('Record rebalance');
  expect(await findText('This portfolio has been closed.')).toBeOnTheScreen();
  expect(await findLabel('Record rebalance')).toBeDisabled();
});

test('a draft whose dates are outside its funds’ history is mended in place', async () => {
  const backtest = { from: '2020-01-02', to: '2024-03-01', rebalance: 'yearly' };
  await launch('/portfolios', {
    docs: { 'users/lin/portfolios/mix': { ...draftBy('lin', 0, { target: ALL_IN }), backtest } },
  });
  await press('View backtest');
  await findText('This backtest cannot run');
  await press('Edit draft');
  await findLabel('Weight of 松岳成长股票');
  editDraft.mockResolvedValue();
  for (const label of ['Save draft', 'Use these dates', 'Save draft']) await press(label);
  await waitFor(() => expect(screen).toHavePathname('/portfolios'));
  expect(editDraft.mock.calls).toMatchObject([[{ id: 'mix' }, { backtest: { ...backtest, from: '2023-08-01' } }]]);
});

test('Discover finds a portfolio by the start of its owner’s name, whatever its case', async () => {
  await launch('/portfolios?list=discover', { docs: DOCS });
  await type('Search portfolios', 'heng');
  expect(await findText('No portfolio matches')).toBeOnTheScreen();
  await type('Search portfolios', 'ｚhou h');
  expect(await findText('Steady')).toBeOnTheScreen();
});

test('until the server upgrades a record of 0.2.1, Discover lists it, and it opens with no figure after fees', async () => {
  const released = asReleased(DOCS['portfolioRecords/zhou~live']);
  const unknown = { ...released, id: 'odd', name: 'Of no fund', target: { 999999: 10_000 } };
  const docs = { ...DOCS, 'portfolioRecords/zhou~live': released, 'portfolioRecords/zhou~odd': unknown };
  await launch('/portfolios?list=discover', { docs });
  const card = await findText('Steady');
  expect(screen.queryByText('Of no fund')).toBeNull();
  fireEvent.press(card);
  expect(await findLabel('Return after fees: —')).toBeOnTheScreen();
  expect(await findText('+43.00%')).toBeOnTheScreen();
});

test('a DCA plan under 30 days is not annualised, and one tap makes it a regular plan', async () => {
  await launch('/dca/result?fund=000001&amount=500&every=weekly&from=2024-03-01&to=2024-03-04');
  expect(await findLabel('IRR, a year: too short to annualise')).toBeOnTheScreen();
  await press('Start as a regular plan');
  await waitFor(() => expect(screen).toHavePathname('/ledger/plans'));
  expect(useLedgerStore.getState().stored.plans.versions).toMatchObject([
    { item: { fundCode: '000001', amount: 50_000, every: 'weekly' } },
  ]);
});

test('my holdings open as a backtest', async () => {
  await launch('/ledger/backtest');
  expect(await findText(/^These are your holdings/)).toBeOnTheScreen();
  expect(await findLabel('Weight of 松岳成长股票')).toBeOnTheScreen();
});

test.each([
  ['typed in', '', 1],
  ['from the ledger', '&leftOut=0', 0],
])('a backtest can be posted unless its mix is from the ledger: one %s', async (_, param, buttonCount) => {
  await launch(`/backtest?mix=000001:100&from=2024-01-02&to=2024-03-01${param}`);
  await findLabel('Weight of 松岳成长股票');
  await press('Run backtest');
  await findText('Max drawdown');
  expect(screen.queryAllByText('Post this')).toHaveLength(buttonCount);
});

test('my own target starts from my holdings, and new cash is shared out by it', async () => {
  await launch('/ledger/target');
  for (const label of ['Choose a target', 'My own mix', 'Save target']) await press(label);
  expect(await findText('The account holds ¥23,501.00, counting 1 pending trade.')).toBeOnTheScreen();
  await type('New cash (optional)', '5000');
  await press('Record 2 pending trades');
  for (const text of ['The account holds ¥28,501.00, counting 3 pending trades.', /^You are on target/])
    expect(await findText(text)).toBeOnTheScreen();
});

test('a draft is renamed, but never to nothing', async () => {
  await launch('/portfolio/lin~mix/edit');
  await findLabel('Weight of 松岳成长股票');
  await type('Name', ' ');
  await press('Save draft');
  expect(await findText('Give the draft a name.')).toBeOnTheScreen();
  editDraft.mockResolvedValue();
  await type('Name', 'Bolder');
  await press('Save draft');
  await waitFor(() => expect(screen).toHavePathname('/portfolios'));
  expect(editDraft.mock.calls).toMatchObject([[{ id: 'mix' }, { name: 'Bolder', target: ALL_IN }]]);
});

test.each([
  ['/portfolio/zhou~old', 'closed-portfolio', '2024-02-27'],
  ['/backtest/result?mix=000001:100&from=2024-01-02&to=2024-03-03', 'backtest', '2024-03-01'],
  ['/dca/result?fund=000001', 'dca', '2024-03-04'],
])(
  'the image of %s carries the last day of its own figures, and a QR code that leads back',
  async (route, kind, date) => {
    await launch(route, { docs: DOCS });
    await press('Share as an image');
    expect(await findText(new RegExp(`^As of ${date}`))).toBeOnTheScreen();
    expect(await findLabel(new RegExp(`^QR code for .*${route.split('?')[0]}`))).toBeOnTheScreen();
    shareImageOf.mockRejectedValueOnce(new Error('No room'));
    await press('Share image');
    expect(await findText(/could not be shared/)).toBeOnTheScreen();
    expect(shareImageOf.mock.lastCall[1]).toBe(`ringwood-${kind}-${date}`);
  },
);

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openRemoteStore } from '@/lib/ledger/remoteStore';
import { shareFile } from '@/lib/common/device/share';
import { rememberAnswer, useImportAnswers } from '@/stores/ledger/importAnswers';
import { useImportUpdates } from '@/stores/ledger/importUpdates';
import { forgetLedger, useLedgerStore } from '@/stores/ledger/ledger';
import { storedInFirestore } from '../support/fixtures';
import { findLabel, findText, launch } from './launch';

/** The file libraries take Node's Buffer as a sign that they have Node's decoders too, and a phone has neither. */
function mockOnPhone(name) {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual(name);
  } finally {
    globalThis.Buffer = Buffer;
  }
}

jest.mock('@/lib/common/device/share', () => ({ shareFile: jest.fn(async () => {}) }));
// Jest cannot load a module on demand.
jest.mock('@/lib/ledger/readFile', () => {
  const { sheetOfText, textOf } = mockOnPhone('@/lib/ledger/readText');
  return { sheetsOf: async (file) => [sheetOfText(textOf(await file.bytes()))] };
});
// A file's address stands for its content.
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(content) {
      Object.assign(this, { size: content.length, arrayBuffer: async () => Buffer.from(content) });
    }
  },
}));

const press = async (label) => fireEvent.press(await findLabel(label));
const type = async (label, text) => fireEvent.changeText(await findLabel(label), text);

test.each([
  ['/ledger/return', 'Paid in: ¥23,015.00'],
  ['/ledger/calendar', 'Total P/L: +¥1,181.00'],
  ['/ledger/look-through', '¥255.00: 1.11%'],
  ['/ledger/accounts', 'Edit Default'],
  ['/ledger/plans', 'Add plan'],
  ['/alerts', 'Add an index alert'],
])('%s shows %s with its as-of time, and asks a guest to sign in', async (route, label) => {
  await launch(route);
  for (const found of [await findLabel(label), await findText(/As of 2024-/)]) expect(found).toBeOnTheScreen();
  screen.unmount();
  await launch(route, { isGuest: true });
  expect(
    await findText(route === '/alerts' ? 'Sign in to get alerts' : 'Sign in to use your ledger'),
  ).toBeOnTheScreen();
});

test('a chosen file is previewed and imported offline, and forgetting the ledger leaves none of it', async () => {
  const uri =
    'date,code,type,amount,平台\n2024-01-02,1,buy,3015,\n2024-03-04,1,buy,100,银行\n2024-03-04,1,sell,200,银行';
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'trades.csv', uri }] });
  await launch('/ledger/import', { isOnline: false });
  await press('Choose a file');
  for (const fact of ['New: 1', 'Already there: 1', 'Refused: 1']) expect(await findLabel(fact)).toBeOnTheScreen();
  await press('Import 1 trade');
  expect(await findText('1 trade imported.')).toBeOnTheScreen();

  const ledgerKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/ledger/'));
  expect(await ledgerKeys()).toContain('ringwood/demo-fixture/ledger/v1/lin/accounts/0');
  act(() => rememberAnswer('lin', { about: 'typeWord', text: '笔笔攒', type: 'buy' }));
  await act(() => forgetLedger('lin'));
  expect([await ledgerKeys(), useImportAnswers.getState().byUid]).toEqual([[], {}]);
});

test('a file may sell units that a stored switch bought, though it does not name the fund that paid for them', async () => {
  const choose = (rows) => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ name: 'trades.csv', uri: ['date,code,type,units,account', ...rows].join('\n') }],
    });
    return press('Choose a file');
  };
  await launch('/ledger/import');
  await choose(['2024-01-02,1,buy,100,Bank', '2024-03-01,1,switch out,100,Bank', '2024-03-01,2,switch in,,Bank']);
  await press('Import 3 trades');
  await findText('3 trades imported.');
  await choose(['2024-03-04,2,sell,10,Bank']);
  expect(await findLabel('New: 1')).toBeOnTheScreen();
});

test('an import that only confirms an order can be undone, and forgetting the ledger forgets that too', async () => {
  async function importRow(figures, action, result) {
    const uri = `date,code,type,amount,units,account\n2024-03-04,1,buy,${figures},Bank`;
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'trades.csv', uri }] });
    // An import is known by its time.
    jest.setSystemTime(Date.now() + 60_000);
    await press('Choose a file');
    await press(action);
    await findText(result);
  }
  const order = () => useLedgerStore.getState().stored.trades.versions.find(({ item }) => item.amount === 12_300);
  await launch('/ledger/import', { isOnline: false });
  await importRow('123,', 'Import 1 trade', '1 trade imported.');
  await importRow('123,77', 'Update 1 trade', '1 trade updated.');
  expect(order().item.units).toBe(7700);
  fireEvent.press(screen.getAllByLabelText(/^Undo the import/)[0]);
  await findText('The 1 trade that it updated goes back to how it was.');
  await press('Undo import');
  await waitFor(() => expect(order()).toMatchObject({ item: { units: null }, deleted: false }));

  await importRow('123,77', 'Update 1 trade', '1 trade updated.');
  await act(() => forgetLedger('lin'));
  expect(useImportUpdates.getState().byUid).toEqual({});
});

test('a holding that the account has already is added only once the user says that its units are separate', async () => {
  await launch('/ledger/add-holdings');
  await press('Paste a list');
  await type('Copied text', '松岳成长股票 1,000.00 -50.00');
  await waitFor(() => expect(screen.getByLabelText('Fill in')).toBeEnabled());
  await press('Fill in');
  await findText(/^This account has this fund already/);
  await press('Add 1 fund');
  expect(await findText(/^Not saved/)).toBeOnTheScreen();
  await press('These are separate units, so count both');
  await press('Add 1 fund');
  await waitFor(() => expect(screen).toHavePathname('/ledger'));
});

test('a difference from the platform that nothing explains is ended by an adjustment', async () => {
  await launch('/ledger/check');
  fireEvent.press(await findText('Units'));
  await type('松岳成长股票 on my platform', '4321');
  await press('Add an adjustment');
  expect(await findLabel('Agrees: 1')).toBeOnTheScreen();
});

test("GBK, UTF-16 and xlsx are read with only the phone's own decoder, which knows UTF-8 alone", () => {
  const { textOf } = mockOnPhone('@/lib/ledger/readText');
  for (const bytes of [Buffer.from('d6a7b8b6b1a6', 'hex'), Buffer.from('\ufeff支付宝', 'utf16le')])
    expect(textOf(Uint8Array.from(bytes))).toBe('支付宝');
  const { utils, write } = mockOnPhone('@e965/xlsx');
  const book = write(utils.book_new(utils.aoa_to_sheet([['支付宝', 1.463]])), {
    type: 'array',
    bookType: 'xlsx',
    compression: true,
  });
  const [sheet] = mockOnPhone('@/lib/ledger/readWorkbook').sheetsOfWorkbook({
    format: 'xlsx',
    bytes: new Uint8Array(book),
  });
  expect(sheet.lines).toEqual([{ number: 1, cells: ['支付宝', '1.4630'] }]);
});

test('an opening balance over earlier trades is saved only once the user says to count both', async () => {
  await launch('/trade/new?fund=000001');
  fireEvent.press(await findText('Opening'));
  await type('Units', '100');
  await type('Total cost (¥)', '100');
  await findText(/would count the same units twice/);
  await press('Save trade');
  expect(await findText(/^Not saved, since units would count twice/)).toBeOnTheScreen();
  await press('These are separate units, so count both');
  await press('Save trade');
  expect(await findLabel('Units held: 3,100.00')).toBeOnTheScreen();
});

test('a plan is saved from its form, and can be paused', async () => {
  await launch('/ledger/plans');
  await press('Add plan');
  await press('Fund: Choose a fund');
  fireEvent.press(await findText('松岳成长股票'));
  await type('Amount each time (¥)', '1,000');
  await findLabel(/^Fund: 松岳成长股票/);
  await press('Save plan');
  fireEvent.press(await findText('¥1,000.00'));
  await press('Pause this plan');
  await press('Save plan');
  expect(await findText('Paused')).toBeOnTheScreen();
});

test('a banned user is told why their change waits, and can still export', async () => {
  const banned = { ...storedInFirestore('v1')['users/lin'], bannedUntil: Date.now() + 3_600_000 };
  await launch('/ledger', { docs: { 'users/lin': banned } });
  await findText('Export');
  const refuse = () => Promise.reject(new Error('refused'));
  openRemoteStore.mockReturnValue({ serverNowMs: refuse, pull: async (lastRev) => ({ versions: [], lastRev }) });
  await press('Restore mine');
  expect(await findText(/will sync when your ban ends$/)).toBeOnTheScreen();
  fireEvent.press(await findText('Export'));
  await waitFor(() => expect(shareFile.mock.lastCall[0].content).toContain(',buy after 15:00,500.00,,,0.00,'));
});

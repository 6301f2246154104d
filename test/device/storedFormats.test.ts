import { expect, test } from 'vitest';
import { BOOKS } from '@/core/ledger/books';
import { deviceOn } from '../support/device';
import { storedOnDevice } from '../support/fixtures';
import { memoryStorage } from '../support/memoryStorage';

function itemsIn(version, book) {
  const rows = Object.entries(storedOnDevice(version)).map(([key, text]) => [key.replace(/^.*?\/.*?\//, ''), text]);
  return deviceOn(null, { storage: memoryStorage({ rows: Object.fromEntries(rows) }), uid: 'lin', book }).trades();
}

test.each(Object.entries({ trades: 5, accounts: 2, plans: 1 }))(
  'the %s of version 3, which added checksums, open as those of version 2 do',
  async (name, count) => {
    const items = await itemsIn('v3', BOOKS[name]);
    expect(items).toHaveLength(count);
    expect(items).toEqual(await itemsIn('v2', BOOKS[name]));
  },
);

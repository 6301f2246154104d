import type { Quote } from '@/core/market/quote';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { indicesTable, quotesTable } from '../feed/tables';
import type { Derivation } from './derivation';
import { readIndexNames } from './indexNames';

export const quotesDerivation: Derivation = {
  set: 'quotes',
  tables: [quotesTable, indicesTable],
  otherInputs: ({ manifest }) => manifest.benchmark,
  async derive({ sources, publisher, manifest: { benchmark } }) {
    const { nameOf, isWithdrawn } = await readIndexNames(sources);
    const quotes = (await sources.rows(quotesTable))
      .filter(({ kind, code }) => kind === 'index' && !isWithdrawn(code))
      .map(({ code, price, changePct, at }): Quote => ({
        code,
        name: nameOf(code),
        price,
        changePct,
        atMs: at,
      }))
      .sort((a, b) => Number(b.code === benchmark) - Number(a.code === benchmark) || (a.code < b.code ? -1 : 1));
    await publisher.publish([[paths.quotes, { packed: packRows(quotes) }]]);
  },
};

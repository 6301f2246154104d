import type { Quote } from '@/core/market/quote';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { indicesTable, quotesTable } from '../feed/tables';
import type { Derivation } from './derivation';

export const quotesDerivation: Derivation = {
  set: 'quotes',
  inputs: ['prices', 'indices'],
  async derive(sources, { manifest: { benchmark } }) {
    const names = new Map((await sources(indicesTable)).map(({ code, name }) => [code, name]));
    const quotes = (await sources(quotesTable))
      .filter(({ kind }) => kind === 'index')
      .map(({ code, price, changePct, at }): Quote => ({
        code,
        name: names.get(code) ?? code,
        price,
        changePct,
        atMs: at,
      }))
      .sort((a, b) => Number(b.code === benchmark) - Number(a.code === benchmark) || (a.code < b.code ? -1 : 1));
    return { docs: [[paths.quotes, { packed: packRows(quotes) }]] };
  },
};

import type { TFunction } from 'i18next';
import { formatNav, formatUnits } from '@/core/common/format';
import type { PastImport } from '@/core/ledger/import/history';
import { unusedPlaces, type Layout } from '@/core/ledger/import/read/layout';
import type { Statement } from '@/core/ledger/import/read/statement';
import type { RowError, Warning } from '@/core/ledger/import/rowOutcomes';
import type { FileError } from '@/core/ledger/import/sheet';
import { oversellText } from './trades';

const MAX_QUOTED_LENGTH = 40;

export function truncated(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function asLines(texts: readonly (string | false)[]): string {
  return texts.filter(Boolean).join('\n');
}

export function fileErrorText(t: TFunction, { reason, line }: FileError): string {
  const text = t(`fileError.${reason}`);
  return line === undefined ? text : t('fileError.onLine', { line, text });
}

export function rowErrorText(t: TFunction, error: RowError): string {
  switch (error.of) {
    case 'cell':
      return t(`cellError.${error.reason}`, { field: t(`importField.${error.field}`), text: truncated(error.text) });
    case 'row':
      return t(`rowError.${error.reason}`);
    case 'typeWord':
    case 'fundName':
      return t(`rowError.${error.of}`, { text: truncated(error.text) });
    case 'duplicate': {
      const { relation, trade } = error.match;
      return t(`rowError.duplicate.${relation === 'same' ? 'similar' : relation}`, { date: trade.date });
    }
    case 'fund':
      return t('rowError.unknownFund', { code: error.code });
    case 'sell':
      return oversellText(t, error.posting, error.isOwn);
  }
}

export function warningText(t: TFunction, warning: Warning): string {
  if (warning.about === 'nav') return t('importing.warning.nav', { nav: formatNav(warning.navE4) });
  if (warning.about === 'units') return t('importing.warning.units', { units: formatUnits(warning.unitsE2) });
  if (warning.about === 'name') return t('importing.warning.name', { name: truncated(warning.name) });
  return t(`importing.warning.${warning.about}`);
}

export function importedText(t: TFunction, { trades, replacedTrades }: PastImport): string {
  return asLines([
    trades.length > 0 && t('importing.done', { count: trades.length }),
    replacedTrades.length > 0 && t('importing.updatesDone', { count: replacedTrades.length }),
  ]);
}

export function undoText(t: TFunction, { trades, replacedTrades }: PastImport): string {
  return asLines([
    trades.length > 0 && t('importing.undoBody', { count: trades.length }),
    replacedTrades.length > 0 && t('importing.undoUpdatesBody', { count: replacedTrades.length }),
  ]);
}

export function columnTitle(t: TFunction, { columns }: Layout, place: number): string {
  return truncated(columns[place].title) || t('importing.columnNumber', { number: place + 1 });
}

/** A column's title with one of its values, which tells two of one title apart. */
export function columnText(t: TFunction, layout: Layout, place: number): string {
  const [sample = ''] = layout.columns[place].samples;
  return [columnTitle(t, layout, place), truncated(sample)].filter(Boolean).join(' · ');
}

/** The columns and lines that were not read, so that nothing is left out in silence. Empty when there are none. */
export function unreadText(t: TFunction, { layout, question, remarkLines }: Statement): string {
  const titles = layout && !question ? unusedPlaces(layout).map((place) => columnTitle(t, layout, place)) : [];
  return asLines([
    titles.length > 0 && t('importing.unusedColumns', { titles: titles.join(', ') }),
    remarkLines.length > 0 && t('importing.remarkLines', { lines: truncated(remarkLines.join(', ')) }),
  ]);
}

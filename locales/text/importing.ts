import type { TFunction } from 'i18next';
import { formatNav, formatUnits } from '@/core/common/format';
import { MIXED_READINGS } from '@/core/ledger/import/read/conventions';
import type { Warning } from '@/core/ledger/import/review/warnings';
import { unusedPlaces, type Layout } from '@/core/ledger/import/read/layout';
import { scaledSizeOf } from '@/core/ledger/import/cells/numberCells';
import type { Answers, Question, ParsedFile } from '@/core/ledger/import/read/reading';
import type { RowError } from '@/core/ledger/import/read/rows';
import type { FileError } from '@/core/ledger/import/read/sheet';
import { oversellText } from './trades';

const QUOTED_LETTERS = 40;

function clipped(text: string): string {
  return text.length > QUOTED_LETTERS ? `${text.slice(0, QUOTED_LETTERS)}…` : text;
}

export function fileErrorText(t: TFunction, { error, line }: FileError): string {
  return t(`fileError.${error}`, { line });
}

export function rowErrorText(t: TFunction, error: RowError): string {
  switch (error.of) {
    case 'cell':
      return t(`cellError.${error.reason}`, {
        field: t(`importField.${error.field}`),
        text: clipped(error.text),
      });
    case 'row':
      return t(`rowError.${error.reason}`);
    case 'duplicate':
      return t(`rowError.duplicate.${error.about}`, { date: error.date });
    case 'fund':
      return t('rowError.unknownFund', { code: error.code });
    case 'sell':
      return oversellText(t, error.posting, error.isOwn);
  }
}

export function warningText(t: TFunction, warning: Warning): string {
  if (warning.about === 'fee') return t('importing.warning.fee');
  if (warning.about === 'nav') return t('importing.warning.nav', { nav: formatNav(warning.navE4) });
  return t('importing.warning.units', { units: formatUnits(warning.unitsE2) });
}

export function columnTitle(t: TFunction, { columns }: Layout, place: number): string {
  return clipped(columns[place].title) || t('importing.columnNumber', { number: place + 1 });
}

/** A column's title with one of its values, which tells two of one title apart. */
export function columnText(t: TFunction, layout: Layout, place: number): string {
  return [columnTitle(t, layout, place), clipped(layout.columns[place].sample)].filter(Boolean).join(' · ');
}

/** What of a file was passed over, so that nothing is in silence. Empty when nothing was. */
export function passedOverText(t: TFunction, { layout, question, skippedLines }: ParsedFile): string {
  const titles =
    layout && !question
      ? unusedPlaces(layout).flatMap((place) => (layout.sumPlaces.includes(place) ? [] : columnTitle(t, layout, place)))
      : [];
  return [
    titles.length > 0 && t('importing.unusedColumns', { titles: titles.join(', ') }),
    skippedLines.length > 0 && t('importing.skippedLines', { lines: clipped(skippedLines.join(', ')) }),
  ]
    .filter(Boolean)
    .join('\n');
}

export interface AskedQuestion {
  text: string;
  options: { label: string; answer: Answers }[];
}

export function askedQuestion(t: TFunction, question: Question, layout: Layout | null): AskedQuestion {
  if (question.about === 'sheet')
    return {
      text: t('importQuestion.sheet'),
      options: question.names.map((sheet) => ({ label: sheet, answer: { sheet } })),
    };
  if (question.about === 'mixed')
    return {
      text: t('importQuestion.mixed', {
        column: clipped(question.column),
        line: question.line,
        text: clipped(question.text),
      }),
      options: MIXED_READINGS.map((mixed) => ({ label: t(`importQuestion.counts.${mixed}`), answer: { mixed } })),
    };
  if (question.about === 'dateOrder' || question.about === 'decimalMark') {
    const options =
      question.about === 'dateOrder'
        ? question.orders.map((dateOrder) => ({ label: t(`importQuestion.order.${dateOrder}`), answer: { dateOrder } }))
        : (['.', ','] as const).map((decimalMark) => ({
            label: formatUnits(scaledSizeOf(question.cell, decimalMark, 2)),
            answer: { decimalMark },
          }));
    return {
      text: t(`importQuestion.${question.about}`, { line: question.line, text: clipped(question.text) }),
      options,
    };
  }

  const { about, field, places } = question;
  const titles = places.map((place) => (layout ? columnText(t, layout, place) : ''));
  const options: AskedQuestion['options'] = places.map((place, index) => ({
    label: about === 'unknownUnit' ? t('importQuestion.takeAsIs') : titles[index],
    answer: { columns: { [field]: place } },
  }));
  if (about === 'unknownUnit')
    options.push({ label: t('importQuestion.leaveOut'), answer: { columns: { [field]: null } } });
  if (about === 'missingColumn' && field === 'type')
    for (const kind of ['buy', 'opening'] as const)
      options.push({ label: t(`importQuestion.allAre.${kind}`), answer: { kind } });
  const key = options.length === 0 ? 'noColumn' : about;
  return { text: t(`importQuestion.${key}`, { field: t(`importField.${field}`), column: titles[0] }), options };
}

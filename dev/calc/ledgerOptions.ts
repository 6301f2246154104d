import { parseArgs } from 'node:util';
import { keysOf } from '@/core/common/collections/records';
import { FIELDS } from '@/core/ledger/import/cells/columnTitles';
import { DATE_ORDERS } from '@/core/ledger/import/cells/dateCells';
import { TYPE_ANSWERS } from '@/core/ledger/import/cells/typeWords';
import { MIXED_READINGS } from '@/core/ledger/import/read/conventions';
import type { Answers } from '@/core/ledger/import/read/statement';
import type { WordAnswer } from '@/core/ledger/import/read/subjects';
import type { RowQuestion } from '@/core/ledger/import/review/review';
import { oneOf, TEXT } from './options';

const TYPES = keysOf(TYPE_ANSWERS);

export const LEDGER_USAGE = [
  'ledger FILE… [--sheet NAME] [--column FIELD=NUMBER] [--all buy|opening]',
  `[--dates ${DATE_ORDERS.join('|')}] [--decimal .|,] [--mixed ${MIXED_READINGS.join('|')}] [--ignore-times]`,
  '[--word WORD=TYPE] [--name NAME=CODE] [--reinvested CODE]',
].join(' ');

const MANY = { ...TEXT, multiple: true } as const;

const OPTIONS = {
  feed: TEXT,
  sheet: TEXT,
  column: MANY,
  all: TEXT,
  dates: TEXT,
  decimal: TEXT,
  mixed: TEXT,
  'ignore-times': { type: 'boolean' },
  word: MANY,
  name: MANY,
  reinvested: MANY,
} as const;

export interface LedgerOptions {
  files: string[];
  feed: string | undefined;
  answers: Answers;
  reinvestedCodes: string[];
}

function columnOf(pair: string): [field: string, place: number | null] {
  const [field, number] = pair.split('=');
  if (!/^\d+$/.test(number)) throw new Error('--column is FIELD=NUMBER, counted from 1, or 0 for none.');
  return [oneOf('The field of --column', FIELDS, field), Number(number) === 0 ? null : Number(number) - 1];
}

function typeAnswerOf(pair: string): WordAnswer {
  const [text, type] = pair.split('=');
  return { about: 'typeWord', text, type: oneOf('The type of --word', TYPES, type) };
}

function nameAnswerOf(pair: string): WordAnswer {
  const [text, code] = pair.split('=');
  if (!/^(\d{6}|none)$/.test(code)) throw new Error('--name is NAME=CODE, with six digits or "none".');
  return { about: 'fundName', text, code: code === 'none' ? null : code };
}

export function ledgerOptionsOf(args: string[]): LedgerOptions {
  const { values, positionals: files } = parseArgs({ args, allowPositionals: true, options: OPTIONS });
  if (files.length === 0) throw new Error('ledger takes one or more files.');
  const { column = [], word = [], name = [], reinvested = [] } = values;
  const answers: Answers = {
    sheet: values.sheet,
    columns: Object.fromEntries(column.map(columnOf)),
    kind: values.all ? oneOf('--all', ['buy', 'opening'] as const, values.all) : undefined,
    dateOrder: values.dates ? oneOf('--dates', DATE_ORDERS, values.dates) : undefined,
    decimalMark: values.decimal ? oneOf('--decimal', ['.', ','] as const, values.decimal) : undefined,
    mixed: values.mixed ? oneOf('--mixed', MIXED_READINGS, values.mixed) : undefined,
    timesAreOrders: !values['ignore-times'],
    words: [...word.map(typeAnswerOf), ...name.map(nameAnswerOf)],
  };
  return { files, feed: values.feed, answers, reinvestedCodes: reinvested };
}

/** The option that gives an answer about a whole file. */
export function optionFor({ sheet, columns = {}, kind, dateOrder, decimalMark, mixed }: Answers): string {
  const [column] = Object.entries(columns).map(([field, place]) => `${field}=${(place ?? -1) + 1}`);
  return Object.entries({ sheet, column, all: kind, dates: dateOrder, decimal: decimalMark, mixed })
    .flatMap(([name, value]) => (value ? `--${name} ${value}` : []))
    .join();
}

export function optionForRows(question: RowQuestion): string {
  if (question.about === 'reinvested') return `--reinvested ${question.fundCode}`;
  return question.about === 'typeWord'
    ? `--word ${question.text}=${TYPES.join('|')}`
    : `--name ${question.text}=CODE|none`;
}

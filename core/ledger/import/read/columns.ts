import {
  exponentOfTitle,
  isEitherMeasureTitle,
  isFigureField,
  isTurnoverTitle,
  meaningOfTitle,
  type Field,
} from '../cells/columnTitles';
import { dateCellOf, timeCellOf } from '../cells/dateCells';
import { fundCodeOf } from '../cells/fundCells';
import { exponentOfUnit, measuresIn, numberCellOf } from '../cells/numberCells';
import { hasChinese } from '../cells/text';
import { typeCellOf } from '../cells/typeWords';
import type { Line } from '../sheet';
import type { Table } from './table';

const MAX_SAMPLES = 20;

export interface FileColumn {
  /** Empty in a file with no header. */
  title: string;
  /** Its first cells that are not empty. */
  samples: string[];
  /** What its title says that it holds, and how well. A lower rank is better. */
  field: Field | null;
  rank: number;
  /** Some of its cells read as that field. 类型 may hold 申购, or 混合型. */
  hasFittingCells: boolean;
  /** Null when its unit is one that we do not know. */
  exponent: number | null;
  /** Its title speaks of both yuan and units, as "金额/份额" does. */
  isMixed: boolean;
  isTurnover: boolean;
}

function samplesOf(body: readonly Line[], place: number): string[] {
  const samples: string[] = [];
  for (let row = 0; row < body.length && samples.length < MAX_SAMPLES; row++)
    if (body[row].cells[place]) samples.push(body[row].cells[place]);
  return samples;
}

function fits(field: Field, cell: string): boolean {
  if (field === 'type') return typeCellOf(cell) !== null;
  if (field === 'date' || field === 'confirmDate') return dateCellOf(cell) !== null;
  if (field === 'fundCode') return fundCodeOf(cell) !== null;
  return !isFigureField(field) || numberCellOf(cell) !== null;
}

/** Two titles say too little by themselves: 成交时间 may hold only a time of day, and 基金 only a code. */
function fieldByCells(field: Field, samples: readonly string[]): Field {
  if (samples.length === 0) return field;
  if (field === 'date' && samples.every((cell) => !dateCellOf(cell) && timeCellOf(cell) !== null)) return 'time';
  return field === 'fundName' && samples.every((cell) => fundCodeOf(cell) && !hasChinese(cell)) ? 'fundCode' : field;
}

function exponentOf(title: string, unit: string): number | null {
  const ofTitle = exponentOfTitle(title);
  if (ofTitle !== 0) return ofTitle;
  return exponentOfUnit(unit) ?? (meaningOfTitle(unit) ? exponentOfTitle(unit) : null);
}

export function columnsOf({ titles, units, body }: Table): FileColumn[] {
  const count = body.reduce((most, { cells }) => Math.max(most, cells.length), titles.length);
  return Array.from({ length: count }, (_, place): FileColumn => {
    const [title = '', unit = ''] = [titles[place], units[place]];
    const [samples, meaning, exponent] = [samplesOf(body, place), meaningOfTitle(title), exponentOf(title, unit)];
    const field = meaning ? fieldByCells(meaning.field, samples) : null;
    return {
      title: unit && exponent === null ? `${title} (${unit})` : title,
      samples,
      field,
      rank: meaning?.rank ?? 0,
      hasFittingCells: field !== null && samples.some((cell) => fits(field, cell)),
      exponent,
      isMixed: measuresIn(`${title} ${unit}`).length > 1 || isEitherMeasureTitle(title),
      isTurnover: isTurnoverTitle(title),
    };
  });
}

import { FIGURE_FIELDS, isNumberTitle } from '../cells/columnTitles';
import { cachedByText } from '../cells/text';
import type { Layout } from './layout';
import type { Line } from '../sheet';

/** The two halves of "1,200.50". */
const THOUSANDS = { before: /^-?[1-9]\d{0,2}$/, after: /^\d{3}(\.\d+)?$/ };

/** The lines of a comma-separated file in which an unquoted "1,200" or "12,5" has pushed cells out of their columns. */
export function linesSplitByCommas({ body, columns, mapping, width }: Layout): Line[] {
  const figurePlaces = FIGURE_FIELDS.flatMap((field) => mapping[field] ?? []);
  const suspectPlaces = figurePlaces.filter((place) => place + 1 !== mapping.fundCode && place + 1 !== mapping.date);
  const holdsNumbers = columns.map(({ title }, place) => figurePlaces.includes(place) || isNumberTitle(title));
  /** Where a whole number is followed by what could be the rest of it. */
  const seamsOf = (cells: readonly string[]): number[] =>
    suspectPlaces.filter((place) => /^-?\d+$/.test(cells[place]) && /^\d/.test(cells[place + 1]));
  const startsThousands = cachedByText((cell) => THOUSANDS.before.test(cell));
  const isThousands = (cells: readonly string[], place: number): boolean =>
    cells[place]?.length <= 4 && startsThousands(cells[place]) && THOUSANDS.after.test(cells[place + 1]);
  const couldBeSplit = (cells: readonly string[]): boolean =>
    seamsOf(cells).some(
      (place) => isThousands(cells, place) || !figurePlaces.some((each) => cells[each]?.includes('.')),
    );
  const overflows = (cells: readonly string[]): boolean => cells.length > width && cells.slice(width).some(Boolean);

  // Some programs end every row but the header with a separator.
  const isPadded = body.some(({ cells }) => cells.length === width + 1 && !overflows(cells) && !couldBeSplit(cells));
  return body.filter(({ cells }) => {
    if (overflows(cells)) return true;
    if (cells.length > width + Number(isPadded)) return couldBeSplit(cells);
    // A row may leave out its last empty cells, so its length proves nothing.
    return suspectPlaces.some(
      (place) =>
        isThousands(cells, place) &&
        (cells[place + 1].startsWith('0') || (place !== mapping.fee && !holdsNumbers[place + 1])),
    );
  });
}

// Whole numbers as printable ASCII that JSON need not escape. Each is stored as its difference from the one before, in
// as few characters as it needs: any number of `#` to `[`, then one of `]` to `~`, which ends it.
const FIRST_LEADING = 35;
const LEADING_BASE = 57;
const FIRST_FINAL = 93;
const FINAL_BASE = 34;

const NULL_CODE = 0;
/** The number after it says how many more times the last value comes. */
const REPEAT_CODE = 1;
const FIRST_DIFFERENCE_CODE = 2;
const MIN_REPEATS = 3;

function digitsOf(code: number): string {
  let digits = String.fromCharCode(FIRST_FINAL + (code % FINAL_BASE));
  for (let rest = Math.floor(code / FINAL_BASE); rest > 0; rest = Math.floor(rest / LEADING_BASE))
    digits = String.fromCharCode(FIRST_LEADING + (rest % LEADING_BASE)) + digits;
  return digits;
}

/** Even codes rise and odd codes fall. */
function codeOf(difference: number): number {
  return FIRST_DIFFERENCE_CODE + (difference < 0 ? -2 * difference - 1 : 2 * difference);
}

export function packIntegers(values: readonly (number | null)[]): string {
  let packed = '';
  let lastNumber = 0;
  for (let row = 0; row < values.length; row++) {
    const value = values[row];
    packed += digitsOf(value === null ? NULL_CODE : codeOf(value - lastNumber));
    lastNumber = value ?? lastNumber;

    let repeats = 0;
    while (values[row + repeats + 1] === value) repeats++;
    if (repeats < MIN_REPEATS) continue;
    packed += digitsOf(REPEAT_CODE) + digitsOf(repeats);
    row += repeats;
  }
  return packed;
}

/** Gives what each number stands for. It is one flat loop, because a phone reads a million characters this way. */
export function unpackIntegers<Value>(
  packed: string,
  count: number,
  valueOf: (integer: number) => Value,
): (Value | null)[] {
  const bytes = new TextEncoder().encode(packed);
  const values = new Array<Value | null>(count).fill(null);
  let row = 0;
  let code = 0;
  let lastNumber = 0;
  let isRepeat = false;
  for (let at = 0, end = bytes.length; at < end; at++) {
    const byte = bytes[at];
    if (byte < FIRST_FINAL) {
      code = code * LEADING_BASE + byte - FIRST_LEADING;
      continue;
    }
    code = code * FINAL_BASE + byte - FIRST_FINAL;
    if (isRepeat) {
      values.fill(values[row - 1], row, row + code);
      row += code;
      isRepeat = false;
    } else if (code >= FIRST_DIFFERENCE_CODE) {
      code -= FIRST_DIFFERENCE_CODE;
      lastNumber += code % 2 === 0 ? code / 2 : -(code + 1) / 2;
      values[row++] = valueOf(lastNumber);
    } else if (code === REPEAT_CODE) isRepeat = true;
    else row++;
    code = 0;
  }
  return values;
}

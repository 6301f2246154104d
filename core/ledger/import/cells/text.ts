/** Half-width, lower case and singly spaced, without the apostrophe that marks a spreadsheet's cell as text. */
export function normaliseCell(cell: string): string {
  return cell.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/^['`]/, '');
}

/** A word as it is looked up: with no spaces or punctuation. */
export function keyword(cell: string): string {
  return normaliseCell(cell).replace(/[ _.:*。()-]/g, '');
}

export function hasChinese(text: string): boolean {
  return /[\u4e00-\u9fff]/.test(text);
}

const DIGIT_CODES = { first: '0'.charCodeAt(0), last: '9'.charCodeAt(0) };

/** Every cell of a file is asked this, so it uses no pattern. */
export function startsWithDigit(text: string): boolean {
  const code = text.charCodeAt(0);
  return code >= DIGIT_CODES.first && code <= DIGIT_CODES.last;
}

/** A file repeats its dates, codes and words, so each text is read once. */
export function cachedByText<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) known.set(text, (value = read(text)));
    return value;
  };
}

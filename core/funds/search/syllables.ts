/** `catalogue/syllables`: as JSON, each pinyin syllable with the characters that the market's names read that way. */
export interface SyllablesDoc {
  syllables: string;
}

export interface Syllables {
  /** By syllable, in capitals. A character with several readings is under each. */
  characters: ReadonlyMap<string, string>;
  /** By character: the first letter of each of its readings. */
  initials: ReadonlyMap<string, string>;
}

export const NO_SYLLABLES: Syllables = { characters: new Map(), initials: new Map() };

export function unpackSyllables(doc: SyllablesDoc): Syllables {
  const characters = new Map(JSON.parse(doc.syllables) as [string, string][]);
  const initials = new Map<string, string>();
  for (const [[initial], own] of characters)
    for (const character of own) {
      const known = initials.get(character) ?? '';
      if (!known.includes(initial)) initials.set(character, known + initial);
    }
  return { characters, initials };
}

const MAX_SPELLINGS = 8;

/** Each way to spell a name in initials: 银行 gives YH and YX. What is not in the table stays as it is. */
export function initialsOf(name: string, { initials }: Syllables): string[] {
  let spellings = [''];
  for (let at = 0; at < name.length; at++) {
    const letters = initials.get(name[at]) ?? name[at];
    if (letters.length > 1 && spellings.length < MAX_SPELLINGS)
      spellings = spellings.flatMap((spelling) => [...letters].map((letter) => spelling + letter));
    else for (let place = 0; place < spellings.length; place++) spellings[place] += letters[0];
  }
  return spellings;
}

/** One way to read typed letters as a piece of a name: for each character of that piece, all that it could be. */
export type PinyinReading = readonly string[];

const MAX_SYLLABLE_LENGTH = 6;
const MAX_READINGS = 4;

function charactersStarting(letters: string, { characters }: Syllables): string {
  let found = '';
  characters.forEach((own, syllable) => {
    if (syllable !== letters && syllable.startsWith(letters)) found += own;
  });
  return found;
}

/**
 * The readings of a text in capitals that have the fewest syllables: XIAN is 先 or 西安. Anything may also stand for
 * itself, as the end of HUSHEN300ETF does. With `isUnfinished`, the last syllable is taken as only partly typed.
 */
export function readingsOf(text: string, syllables: Syllables, isUnfinished: boolean): PinyinReading[] {
  if (!(isUnfinished ? /.[A-Z]$/ : /[A-Z]/).test(text)) return [];
  const charactersOf = (start: number, end: number): string => {
    const letters = text.slice(start, end);
    if (isUnfinished && end === text.length) return start === 0 ? '' : charactersStarting(letters, syllables);
    return (letters.length === 1 ? letters : '') + (syllables.characters.get(letters) ?? '');
  };

  const readingsFrom: PinyinReading[][] = [];
  readingsFrom[text.length] = [[]];
  for (let start = text.length - 1; start >= 0; start--) {
    const readings: PinyinReading[] = [];
    for (let end = Math.min(start + MAX_SYLLABLE_LENGTH, text.length); end > start; end--) {
      const characters = charactersOf(start, end);
      if (characters !== '') readings.push(...readingsFrom[end].map((rest) => [characters, ...rest]));
    }
    readingsFrom[start] = readings.sort((a, b) => a.length - b.length).slice(0, MAX_READINGS);
  }
  return readingsFrom[0].filter((reading) => reading.join('') !== text);
}

import type { SyllablesDoc } from '@/core/funds/search/syllables';

const NOT_CHINESE = /[^\u3400-\u9fff]+/;

/** The syllables of these names' characters, read in context: 长 is CHANG in 长城 and ZHANG in 成长. */
export async function syllablesOf(names: readonly string[], people: readonly string[]): Promise<SyllablesDoc> {
  // Its dictionary is slow to load, and only this job needs it.
  const { pinyin } = await import('pinyin-pro');
  const characters = new Map<string, Set<string>>();

  function read(texts: readonly string[], surname: 'head' | 'off'): void {
    const words = new Set(texts.flatMap((text) => text.replace(/\s/g, '').split(NOT_CHINESE)));
    for (const word of words)
      pinyin(word, { type: 'array', toneType: 'none', v: true, surname }).forEach((syllable, place) => {
        // Keyboards take ü as v or as u.
        for (const spelling of [syllable, syllable.replace('v', 'u')].map((each) => each.toUpperCase()))
          characters.set(spelling, (characters.get(spelling) ?? new Set<string>()).add(word[place]));
      });
  }
  read(names, 'off');
  read(people, 'head');

  const table = [...characters]
    .filter(([syllable]) => /^[A-Z]+$/.test(syllable))
    .map(([syllable, own]) => [syllable, [...own].sort().join('')]);
  return { syllables: JSON.stringify(table.sort()) };
}

/** For each row of a list: its searchable texts, folded, each with a tab before and after. */
export type SearchTerms = readonly string[];

/** Evens out letter case and full-width forms, so that "（qdii）" finds "(QDII)". */
function fold(text: string): string {
  return text.normalize('NFKC').toUpperCase();
}

/** `lines` have a row's texts with tabs between. They are folded in one call, which is far quicker on a phone. */
export function searchTermsOf(lines: readonly string[]): SearchTerms {
  return lines.length === 0 ? [] : fold(`\t${lines.join('\t\n\t')}\t`).split('\n');
}

/** The rows that hold every word: whole matches first, then those that start with it, then the rest. */
export function searchRows(terms: SearchTerms, text: string): number[] {
  const [first, ...others] = fold(text).trim().split(/\s+/);
  const [start, whole] = [`\t${first}`, `\t${first}\t`];
  const ranked: [number[], number[], number[]] = [[], [], []];
  const hasOthers = (term: string): boolean => others.every((word) => term.includes(word));
  for (let row = 0, count = terms.length; row < count; row++) {
    const term = terms[row];
    if (!term.includes(first) || (others.length > 0 && !hasOthers(term))) continue;
    ranked[first === '' || !term.includes(start) ? 2 : term.includes(whole) ? 0 : 1].push(row);
  }
  return ranked[0].concat(ranked[1], ranked[2]);
}

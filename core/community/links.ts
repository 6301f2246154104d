export interface TextPart {
  text: string;
  /** The route that it opens, if it is a link. */
  path?: string;
}

/** Only screens that show something. A link must not open a form on the reader's own ledger or account. */
const LINKED_ROUTES = 'post|user|circle|portfolio|courses|live|fund|manager|compare|backtest|dca|stock|valuation|news';

/** Splits text at the app's own links, which start with one of the prefixes. Any other address stays plain text. */
export function splitAtLinks(text: string, prefixes: readonly string[]): TextPart[] {
  const anyPrefix = prefixes.map((prefix) => prefix.replace(/\W/g, '\\$&')).join('|');
  const link = new RegExp(`(?:${anyPrefix})(/+(?:${LINKED_ROUTES})[/?][\\w~%&=:,./?-]*[\\w-])`, 'g');
  const parts: TextPart[] = [];
  let end = 0;
  for (const match of text.matchAll(link)) {
    const path = match[1].replace(/^\/+/, '/');
    if (path.includes('..')) continue;
    parts.push({ text: text.slice(end, match.index) }, { text: match[0], path });
    end = match.index + match[0].length;
  }
  return [...parts, { text: text.slice(end) }].filter((part) => part.text !== '');
}

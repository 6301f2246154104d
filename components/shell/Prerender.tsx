/** A phone's code is compiled ahead, and it has no style sheet to fill. */
export function Prerender(): null {
  return null;
}

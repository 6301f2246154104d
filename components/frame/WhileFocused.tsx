import type { ReactElement } from 'react';

export interface WhileFocusedProps<Rows> {
  /** Those of the list's props that decide its rows. */
  rows: Rows;
  children: (rows: Rows) => ReactElement;
}

/** On a phone a covered screen keeps its size, so its list needs no care. */
export function WhileFocused<Rows>({ rows, children }: WhileFocusedProps<Rows>): ReactElement {
  return children(rows);
}

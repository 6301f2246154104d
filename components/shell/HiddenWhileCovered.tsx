import type { ReactElement } from 'react';

/** A phone hides its covered screens by itself. */
export function HiddenWhileCovered({ children }: { children: ReactElement }): ReactElement {
  return children;
}

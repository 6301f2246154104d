import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactElement } from 'react';

const SHOWN: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, contain: 'strict' };
const HIDDEN: CSSProperties = { ...SHOWN, contentVisibility: 'hidden' };

/** A covered screen keeps its layout, so it comes back at once. It is not painted, and the keyboard skips it. */
export function HiddenWhileCovered({ children }: { children: ReactElement }): ReactElement {
  return <div style={useIsFocused() ? SHOWN : HIDDEN}>{children}</div>;
}

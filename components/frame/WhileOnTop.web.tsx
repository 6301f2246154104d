import { useIsFocused } from 'expo-router';
import { Activity, type ReactElement, type ReactNode } from 'react';

/** In a browser a covered screen has no size, so its list would draw, and fetch, all of its rows to fill it. */
export function WhileOnTop({ children }: { children: ReactNode }): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}

import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** An address that people may have saved. */
export default function DraftsRoute(): ReactElement {
  return <Redirect href="/portfolios" />;
}

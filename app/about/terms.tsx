import type { ReactElement } from 'react';
import { PolicyScreen } from '@/components/user/account/PolicyScreen';

export default function TermsRoute(): ReactElement {
  return <PolicyScreen policy="terms" />;
}

import type { ReactElement } from 'react';
import { PolicyScreen } from '@/components/user/account/PolicyScreen';

export default function PrivacyRoute(): ReactElement {
  return <PolicyScreen policy="privacy" />;
}

import type { ReactElement } from 'react';
import { Words } from '@/components/moderation/Words';
import { StaffScreen } from '@/components/moderation/StaffScreen';

export default function WordsRoute(): ReactElement {
  return (
    <StaffScreen desk="words">
      <Words />
    </StaffScreen>
  );
}

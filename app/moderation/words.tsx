import type { ReactElement } from 'react';
import { Words } from '@/components/community/moderation/Words';
import { StaffScreen } from '@/components/community/moderation/StaffScreen';

export default function WordsRoute(): ReactElement {
  return (
    <StaffScreen desk="words">
      <Words />
    </StaffScreen>
  );
}

import type { ReactElement } from 'react';
import { FeedHealth } from '@/components/moderation/FeedHealth';
import { StaffScreen } from '@/components/moderation/StaffScreen';

export default function FeedHealthRoute(): ReactElement {
  return (
    <StaffScreen desk="feed">
      <FeedHealth />
    </StaffScreen>
  );
}

import type { ReactElement } from 'react';
import { FeedHealth } from '@/components/community/moderation/FeedHealth';
import { StaffScreen } from '@/components/community/moderation/StaffScreen';

export default function FeedHealthRoute(): ReactElement {
  return (
    <StaffScreen section="feed">
      <FeedHealth />
    </StaffScreen>
  );
}

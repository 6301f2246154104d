import type { ReactElement } from 'react';
import { BlockedWordList } from '@/components/community/moderation/BlockedWordList';
import { StaffScreen } from '@/components/community/moderation/StaffScreen';

export default function WordsRoute(): ReactElement {
  return (
    <StaffScreen section="words">
      <BlockedWordList />
    </StaffScreen>
  );
}

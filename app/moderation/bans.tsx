import type { ReactElement } from 'react';
import { Bans } from '@/components/community/moderation/Bans';
import { StaffScreen } from '@/components/community/moderation/StaffScreen';

export default function BansRoute(): ReactElement {
  return (
    <StaffScreen section="bans">
      <Bans />
    </StaffScreen>
  );
}

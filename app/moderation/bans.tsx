import type { ReactElement } from 'react';
import { Bans } from '@/components/moderation/Bans';
import { StaffScreen } from '@/components/moderation/StaffScreen';

export default function BansRoute(): ReactElement {
  return (
    <StaffScreen desk="bans">
      <Bans />
    </StaffScreen>
  );
}

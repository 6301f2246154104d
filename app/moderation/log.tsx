import type { ReactElement } from 'react';
import { Log } from '@/components/community/moderation/Log';
import { StaffScreen } from '@/components/community/moderation/StaffScreen';

export default function LogRoute(): ReactElement {
  return (
    <StaffScreen section="log">
      <Log />
    </StaffScreen>
  );
}

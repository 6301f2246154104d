import type { ReactElement } from 'react';
import { Log } from '@/components/moderation/Log';
import { StaffScreen } from '@/components/moderation/StaffScreen';

export default function LogRoute(): ReactElement {
  return (
    <StaffScreen desk="log">
      <Log />
    </StaffScreen>
  );
}

import type { ReactElement } from 'react';
import { StaffOnly } from '@/components/community/moderation/StaffOnly';
import { ScreenStack } from '@/components/shell/ScreenStack';

export default function ModerationLayout(): ReactElement {
  return <ScreenStack Guard={StaffOnly} />;
}

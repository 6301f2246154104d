import type { ReactElement, ReactNode } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { useTranslation } from '@/hooks/common/useTranslation';

export const STAFF_ICONS = {
  queue: 'flag',
  bans: 'user-x',
  planners: 'award',
  circles: 'hash',
  words: 'type',
  feed: 'activity',
  log: 'list',
} as const;

interface StaffScreenProps {
  section: keyof typeof STAFF_ICONS;
  /** Stays under the title. */
  switcher?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function StaffScreen({ section, switcher, footer, children }: StaffScreenProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <>
      <BackHeader title={t(`staff.${section}.title`)} parent="/moderation" />
      {switcher}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}

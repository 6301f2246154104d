import type { ReactElement } from 'react';
import { SignedInOnly } from '@/components/user/account/SignedInOnly';
import { PlannerApplication } from '@/components/user/account/PlannerApplication';
import { BackHeader } from '@/components/frame/Headers';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function PlannerRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <BackHeader title={t('me.planner.title')} parent="/me" />;
  return (
    <SignedInOnly header={header}>
      {(_, me) => <PlannerApplication header={header} currentRole={me.role} />}
    </SignedInOnly>
  );
}

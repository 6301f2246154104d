import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberScreen } from '@/components/user/account/MemberScreen';
import { PlannerApplication } from '@/components/user/account/PlannerApplication';
import { BackHeader } from '@/components/frame/Headers';

export default function PlannerRoute(): ReactElement {
  const { t } = useTranslation();
  const header = <BackHeader title={t('me.planner.title')} parent="/me" />;
  return (
    <MemberScreen header={header}>{(_, me) => <PlannerApplication header={header} held={me.role} />}</MemberScreen>
  );
}

import { useState, type ReactElement } from 'react';
import { CredentialSheet } from '@/components/community/moderation/CredentialSheet';
import { Applications, ApprovedPlanners, type PlannerCommand } from '@/components/community/moderation/Planners';
import { ReasonSheet } from '@/components/community/moderation/ReasonSheet';
import { StaffScreen } from '@/components/community/moderation/StaffScreen';
import { Choice } from '@/components/ui/forms/Choice';
import { useTranslation } from '@/hooks/common/useTranslation';

const LISTS = ['applications', 'approved'] as const;

export default function PlannersRoute(): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('applications');
  const [command, setCommand] = useState<PlannerCommand | null>(null);
  const close = (): void => setCommand(null);
  const switcher = (
    <Choice
      label={t('staff.planners.title')}
      options={LISTS}
      labelOf={(option) => t(`staff.planners.${option}`)}
      value={list}
      onChange={setList}
    />
  );
  return (
    <StaffScreen section="planners" switcher={switcher}>
      {list === 'applications' ? <Applications onChoose={setCommand} /> : <ApprovedPlanners onChoose={setCommand} />}
      {command &&
        ('credential' in command ? (
          <CredentialSheet command={command} onClose={close} />
        ) : (
          <ReasonSheet command={command} onClose={close} />
        ))}
    </StaffScreen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Applications, ApprovedPlanners } from '@/components/community/moderation/Planners';
import { ReasonSheet, type CommandWithoutReason } from '@/components/community/moderation/ReasonSheet';
import { StaffScreen } from '@/components/community/moderation/StaffScreen';
import { Choice } from '@/components/ui/forms/Choice';

const LISTS = ['applications', 'approved'] as const;

export default function PlannersRoute(): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('applications');
  const [command, setCommand] = useState<CommandWithoutReason | null>(null);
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
      {list === 'applications' ? (
        <Applications onNeedsReason={setCommand} />
      ) : (
        <ApprovedPlanners onNeedsReason={setCommand} />
      )}
      {command && <ReasonSheet command={command} onClose={() => setCommand(null)} />}
    </StaffScreen>
  );
}

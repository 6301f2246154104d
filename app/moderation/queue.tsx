import { useState, type ReactElement } from 'react';
import { Queue } from '@/components/community/moderation/Queue';
import { StaffScreen } from '@/components/community/moderation/StaffScreen';
import { Choice } from '@/components/ui/forms/Choice';
import { useTranslation } from '@/hooks/common/useTranslation';

const STATES = ['open', 'hidden'] as const;

export default function QueueRoute(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const switcher = (
    <Choice
      label={t('staff.queue.title')}
      options={STATES}
      labelOf={(option) => t(`staff.queue.${option}`)}
      value={state}
      onChange={setState}
    />
  );
  return (
    <StaffScreen section="queue" switcher={switcher}>
      <Queue key={state} state={state} />
    </StaffScreen>
  );
}

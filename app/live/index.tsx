import { useState, type ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { SessionList } from '@/components/learning/live/SessionList';
import { Choice } from '@/components/ui/forms/Choice';
import { keysOf } from '@/core/common/collections/records';
import { useTranslation } from '@/hooks/common/useTranslation';
import { SESSION_GROUPS, type SessionGroup } from '@/hooks/learning/useLive';

export default function LiveRoute(): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState<SessionGroup>('schedule');
  const header = (
    <>
      <BackHeader title={t('live.title')} parent="/circles" />
      <Choice
        label={t('live.title')}
        options={keysOf(SESSION_GROUPS)}
        labelOf={(each) => t(`live.group.${each}`)}
        value={group}
        onChange={setGroup}
      />
    </>
  );
  return (
    <Screen header={header}>
      <SessionList key={group} group={group} />
    </Screen>
  );
}

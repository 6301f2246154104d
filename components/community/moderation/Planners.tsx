import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplications, usePlanners } from '@/hooks/community/useModeration';
import { Byline } from '../people/Byline';
import { PagedList } from '@/components/frame/PagedList';
import { Card } from '@/components/ui/Card';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { CommandWithoutReason } from './ReasonSheet';
import { useModerationCommand } from './useModerationCommand';

interface PlannersProps {
  /** Called with a command that needs a reason. */
  onNeedsReason: (command: CommandWithoutReason) => void;
}

export function Applications({ onNeedsReason }: PlannersProps): ReactElement {
  const { t } = useTranslation();
  const moderation = useModerationCommand();
  return (
    <PagedList
      list={useApplications()}
      keyOf={({ userId }) => userId}
      render={({ userId, statement, createdAt }) => (
        <Card>
          <Byline uid={userId} atMs={createdAt} />
          <Text selectable>{statement}</Text>
          <PillRow>
            <Pill
              isOn
              icon="check"
              label={t('staff.action.approvePlanner')}
              onPress={() => moderation.run({ action: 'approvePlanner', userId })}
            />
            <Pill
              icon="x"
              label={t('staff.action.declinePlanner')}
              onPress={() => onNeedsReason({ action: 'declinePlanner', userId })}
            />
          </PillRow>
        </Card>
      )}
      empty={{ picture: 'check-circle', title: t('staff.planners.noApplications'), body: t('staff.planners.advice') }}
    />
  );
}

export function ApprovedPlanners({ onNeedsReason }: PlannersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      list={usePlanners()}
      keyOf={({ id }) => id}
      render={({ id }) => (
        <Card>
          <Byline uid={id}>
            <Pill
              label={t('staff.action.revokePlanner')}
              onPress={() => onNeedsReason({ action: 'revokePlanner', userId: id })}
            />
          </Byline>
        </Card>
      )}
      empty={{ picture: 'award', title: t('staff.planners.none'), body: t('staff.planners.advice') }}
    />
  );
}

import type { ReactElement } from 'react';
import type { CommandOf } from '@/core/community/moderation';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useApplications, usePlanners } from '@/hooks/community/useModeration';
import { Byline } from '../people/Byline';
import { PagedList } from '@/components/frame/PagedList';
import { Card } from '@/components/ui/Card';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { CommandWithoutReason } from './ReasonSheet';
import { Credential } from '../people/Credential';

/** A command that still needs the moderator's reason, or the credential that they checked. */
export type PlannerCommand = CommandWithoutReason | CommandOf<'credential'>;

interface PlannersProps {
  onChoose: (command: PlannerCommand) => void;
}

export function Applications({ onChoose }: PlannersProps): ReactElement {
  const { t } = useTranslation();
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
              onPress={() => onChoose({ action: 'approvePlanner', userId, credential: '', seenStatement: statement })}
            />
            <Pill
              icon="x"
              label={t('staff.action.declinePlanner')}
              onPress={() => onChoose({ action: 'declinePlanner', userId })}
            />
          </PillRow>
        </Card>
      )}
      empty={{ picture: 'check-circle', title: t('staff.planners.noApplications'), body: t('staff.planners.advice') }}
    />
  );
}

export function ApprovedPlanners({ onChoose }: PlannersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      list={usePlanners()}
      keyOf={({ id }) => id}
      render={(planner) => (
        <Card>
          <Byline uid={planner.id} />
          <Credential of={planner} />
          <PillRow>
            <Pill
              label={t('staff.action.recordCredential')}
              onPress={() =>
                onChoose({ action: 'recordCredential', userId: planner.id, credential: planner.credential?.text ?? '' })
              }
            />
            <Pill
              label={t('staff.action.revokePlanner')}
              onPress={() => onChoose({ action: 'revokePlanner', userId: planner.id })}
            />
          </PillRow>
        </Card>
      )}
      empty={{ picture: 'award', title: t('staff.planners.none'), body: t('staff.planners.advice') }}
    />
  );
}

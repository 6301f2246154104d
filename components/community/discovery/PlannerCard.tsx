import type { ReactElement } from 'react';
import type { User } from '@/core/user/user';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSession } from '@/stores/user/session';
import { RecordSummaryFacts } from '@/components/portfolios/lists/RecordSummaryCard';
import { Card } from '@/components/ui/Card';
import { FinePrint } from '@/components/ui/Text';
import { Byline } from '../people/Byline';
import { Credential } from '../people/Credential';
import { FollowButton } from '../people/FollowButton';

export function PlannerCard({ planner }: { planner: User<number> }): ReactElement {
  const { t } = useTranslation();
  const { id, followerCount = 0, recordSummary: summary } = planner;
  const isMe = useSession((session) => session.account?.uid === id);
  return (
    <Card>
      <Byline uid={id} detail={t('planners.followers', { count: followerCount })}>
        {!isMe && <FollowButton isSmall uid={id} />}
      </Byline>
      <Credential of={planner} />
      {summary && summary.liveCount + summary.closedCount > 0 ? (
        <RecordSummaryFacts summary={summary} />
      ) : (
        <FinePrint>{t('planners.noRecord')}</FinePrint>
      )}
    </Card>
  );
}

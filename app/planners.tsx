import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BanNotice } from '@/components/community/BanNotice';
import { PlannerCard } from '@/components/community/discovery/PlannerCard';
import { FeedPlaceholder } from '@/components/community/posts/FeedState';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePlannerDirectory } from '@/hooks/community/usePlannerDirectory';

export default function PlannerDirectoryRoute(): ReactElement {
  const { t } = useTranslation();
  const source = usePlannerDirectory();
  return (
    <Screen header={<BackHeader title={t('planners.title')} parent="/circles" />}>
      <DataFrame
        source={source}
        skeleton={['card', 'card', 'card']}
        rows={{
          of: ({ docs }) => docs,
          keyOf: ({ id }) => id,
          render: (planner) => <PlannerCard planner={planner} />,
          onEnd: source.data?.loadMore,
        }}
      >
        {() => (
          <>
            <BanNotice />
            <FeedPlaceholder feed={source}>
              <Prompt picture="award" title={t('staff.planners.none')} body={t('me.planner.about')}>
                <Button look="outlined" label={t('me.planner.title')} onPress={() => router.push('/account/planner')} />
              </Prompt>
            </FeedPlaceholder>
          </>
        )}
      </DataFrame>
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GuestCard } from '@/components/user/account/GuestCard';
import { DeletedContent } from '@/components/community/posts/DeletedContent';
import { PostComposer } from '@/components/community/posts/PostComposer';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useCircle } from '@/hooks/community/useCircles';
import { useSession } from '@/stores/user/session';

export default function ComposeRoute(): ReactElement {
  const { t } = useTranslation();
  const source = useCircle(useLocalSearchParams<{ circleId: string }>().circleId);
  const account = useSession((session) => session.account);
  if (account && source.data) return <PostComposer account={account} circle={source.data} />;
  return (
    <Screen header={<BackHeader title={t('composer.title')} parent="/circles" />}>
      <DataFrame hasNoFigures source={source} skeleton={['line', 'card']} absent={<DeletedContent what="circle" />}>
        {() => <GuestCard />}
      </DataFrame>
    </Screen>
  );
}

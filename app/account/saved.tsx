import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BanNotice } from '@/components/community/BanNotice';
import { FeedPlaceholder, postRows } from '@/components/community/posts/FeedState';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSavedFeed } from '@/hooks/community/usePosts';

export default function SavedPostsRoute(): ReactElement {
  const { t } = useTranslation();
  const feed = useSavedFeed();
  return (
    <Screen header={<BackHeader title={t('saved.title')} parent="/me" />}>
      <DataFrame source={feed} skeleton={['card', 'card', 'card']} rows={postRows(feed)}>
        {() => (
          <>
            <BanNotice />
            <FeedPlaceholder feed={feed}>
              <Prompt picture="bookmark" title={t('saved.none')} body={t('saved.advice')}>
                <Button label={t('circle.browse')} onPress={() => router.dismissTo('/circles')} />
                <GuestSignInButton />
              </Prompt>
            </FeedPlaceholder>
          </>
        )}
      </DataFrame>
    </Screen>
  );
}

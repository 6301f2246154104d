import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowingFeed } from '@/hooks/community/usePosts';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { DataFrame } from '@/components/frame/DataFrame';
import { Prompt } from '@/components/ui/Prompt';
import { FeedPlaceholder, postRows } from './FeedState';

export function FollowingFeed(): ReactElement {
  const { t } = useTranslation();
  const feed = useFollowingFeed();
  return (
    <DataFrame source={feed} skeleton={['card', 'card', 'card']} rows={postRows(feed)}>
      {() => (
        <FeedPlaceholder feed={feed}>
          <Prompt picture="users" title={t('person.emptyFeed.title')} body={t('person.emptyFeed.body')}>
            <GuestSignInButton />
          </Prompt>
        </FeedPlaceholder>
      )}
    </DataFrame>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowingFeed } from '@/hooks/usePosts';
import { GuestSignInButton } from '../account/GuestSignInButton';
import { DataFrame } from '../frame/DataFrame';
import { Prompt } from '../ui/Prompt';
import { FeedState, postRows } from './FeedState';

export function FollowingFeed(): ReactElement {
  const { t } = useTranslation();
  const feed = useFollowingFeed();
  return (
    <DataFrame source={feed} bones={['card', 'card', 'card']} rows={postRows(feed)}>
      {() => (
        <FeedState feed={feed}>
          <Prompt picture="users" title={t('person.quietFeed.title')} body={t('person.quietFeed.body')}>
            <GuestSignInButton />
          </Prompt>
        </FeedState>
      )}
    </DataFrame>
  );
}

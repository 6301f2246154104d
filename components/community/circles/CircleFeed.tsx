import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Circle } from '@/core/community/circle';
import { useCircleFeed } from '@/hooks/community/usePosts';
import { FEED_ORDERS, type FeedOrder } from '@/lib/community/posts';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { DataFrame } from '@/components/frame/DataFrame';
import { Choice } from '@/components/ui/forms/Choice';
import { Prompt } from '@/components/ui/Prompt';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { CircleCard } from './CircleCard';
import { FeedPlaceholder, postRows } from '../posts/FeedState';
import { DeletedContent } from '../posts/DeletedContent';

export function CircleFeed({ id, source }: { id: string; source: ScreenData<Circle | null> }): ReactElement {
  const { t } = useTranslation();
  const [order, setOrder] = useState<FeedOrder>('newest');
  const feed = useCircleFeed(id, order);
  return (
    <DataFrame
      source={source}
      skeleton={['card', 'control', 'card']}
      absent={<DeletedContent what="circle" />}
      rows={postRows(feed, id)}
    >
      {(circle) => (
        <>
          <CircleCard circle={circle} />
          <Choice
            look="chips"
            label={t('circle.order')}
            options={FEED_ORDERS}
            labelOf={(option) => t(`circle.${option}`)}
            value={order}
            onChange={setOrder}
          />
          <FeedPlaceholder feed={feed}>
            <Prompt picture="edit-3" title={t('circle.empty.title')} body={t('circle.empty.body')} />
          </FeedPlaceholder>
        </>
      )}
    </DataFrame>
  );
}

export function NewPostButton({ circle }: { circle: Circle }): ReactElement {
  const { t } = useTranslation();
  const restriction = useWriteRestriction('posts');
  // A guest goes on, and is asked to sign in there.
  const reason = circle.isClosed
    ? t('writing.circleClosed')
    : restriction?.cause === 'guest'
      ? undefined
      : restriction?.text;
  return (
    <SubmitButton
      icon="edit-3"
      label={t('composer.title')}
      restriction={reason}
      onPress={() => router.push(`/compose/${circle.id}`)}
    />
  );
}

import type { ReactElement } from 'react';
import type { Post } from '@/core/community/post';
import { useTopics } from '@/hooks/community/useCircles';
import { openCircle } from '@/components/links';
import { PostFooterButton } from '../posts/PostFooterButton';

export function CircleLink({ post: { circleId, circleName } }: { post: Post<number> }): ReactElement {
  // A topic may have been renamed since the post was written.
  const name = useTopics().data?.find(({ id }) => id === circleId)?.name ?? circleName;
  return <PostFooterButton icon="hash" label={name} onPress={() => openCircle(circleId)} />;
}

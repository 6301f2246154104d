import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/core/community/post';
import { authorIdOf, kindAt, postIdAt, type Review } from '@/core/community/report';
import { DELETED_USER_ID } from '@/core/user/user';
import { usePrivateDoc } from '@/hooks/common/usePrivateDoc';
import { Byline } from '../people/Byline';
import { PostImages } from '../images/PostImages';
import { PostTags } from '../posts/PostTags';
import { openPost } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useModerationCommand } from './useModerationCommand';

/** A post, a reply, a comment or a user. */
type Reported = Partial<Post<number>> & { id: string; userId?: string; bio?: string };

interface ReviewCardProps {
  review: Review<number>;
  onHide: () => void;
  onBan: (userId: string) => void;
}

export function ReviewCard({
  review: { targetPath, state, openCount, complaints },
  onHide,
  onBan,
}: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: target, isLoading } = usePrivateDoc<Reported>(() => targetPath);
  const moderation = useModerationCommand();
  if (!target)
    return isLoading ? <Skeleton skeleton={['card']} /> : <Notice tone="warning" text={t('staff.queue.unread')} />;

  const [kind, authorId, postId] = [kindAt(targetPath) ?? 'post', authorIdOf(target), postIdAt(targetPath)];
  const { id, text = target.bio, imageUrls = [], tags = [], status, hiddenReason } = target;
  const keepAction = status === 'hidden' ? 'restore' : 'dismiss';
  const reasons = complaints.map(({ reason, note }) =>
    [t(`report.reason.${reason}`), note].filter(Boolean).join(' · '),
  );
  return (
    <Card>
      <TagRow>
        <Tag label={t(`content.kind.${kind}`)} />
        {openCount > 0 && <Tag icon="flag" tone="danger" label={t('staff.queue.reports', { count: openCount })} />}
        {status === 'hidden' && <Tag icon="eye-off" tone="warning" label={t('staff.queue.hidden')} />}
      </TagRow>
      <Byline uid={authorId} atMs={kind === 'user' ? undefined : target.createdAt} detail={target.circleName} />
      {!!text && <Text selectable>{text}</Text>}
      {imageUrls.length > 0 && <PostImages key={id} post={{ id, imageUrls }} />}
      <PostTags tags={tags} />
      {reasons.length > 0 && <Notice tone="warning" text={[...new Set(reasons)].join('\n')} />}
      {!!hiddenReason && <Notice tone="information" text={t('writing.reason', { reason: hiddenReason })} />}
      <PillRow>
        <Pill
          isOn
          icon="check"
          label={t(`staff.action.${keepAction}`)}
          onPress={() => moderation.run({ action: keepAction, targetPath })}
        />
        {kind !== 'user' && state === 'open' && (
          <Pill
            icon="eye-off"
            label={t(status === 'hidden' ? 'staff.queue.keepHidden' : 'staff.action.hide')}
            onPress={onHide}
          />
        )}
        {authorId !== DELETED_USER_ID && (
          <Pill icon="user-x" label={t('staff.action.ban')} onPress={() => onBan(authorId)} />
        )}
        {postId !== null && (
          <Pill icon="message-circle" label={t('staff.queue.thread')} onPress={() => openPost(postId)} />
        )}
      </PillRow>
    </Card>
  );
}

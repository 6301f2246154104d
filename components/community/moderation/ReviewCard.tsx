import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Post } from '@/core/community/post';
import {
  authorIdOf,
  isHidden,
  targetKindOfPath,
  postIdOfPath,
  type Reported,
  type Review,
} from '@/core/community/report';
import { withoutExtraBlankLines } from '@/core/community/text';
import { sessionPath, type LiveSession } from '@/core/learning/session';
import type { Description } from '@/core/portfolios/portfolio';
import { DELETED_USER_ID } from '@/core/user/user';
import { usePrivateDoc } from '@/hooks/common/usePrivateDoc';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Byline } from '../people/Byline';
import { PostImages } from '../images/PostImages';
import { portfolioHref } from '@/components/portfolios/links';
import { Corrections } from '../posts/Corrections';
import { PostTags } from '../posts/PostTags';
import { openPost } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useModerationCommand } from './useModerationCommand';

/** What the queue shows of a post, a reply, a comment, a portfolio or a user. */
interface Reviewed
  extends Reported, Partial<Pick<Post<number>, 'createdAt' | 'circleName' | 'imageUrls' | 'tags' | 'corrections'>> {
  sessionId?: string;
  at?: number;
  description?: Description;
  bio?: string;
}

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
  const { data: target, isLoading } = usePrivateDoc<Reviewed>(() => targetPath);
  const sessionId = target?.sessionId;
  const session = usePrivateDoc<LiveSession<number>>(sessionId ? () => sessionPath(sessionId) : null).data;
  const moderation = useModerationCommand();
  if (!target)
    return isLoading ? <Skeleton skeleton={['card']} /> : <Notice tone="warning" text={t('staff.queue.unread')} />;

  const [kind, authorId, postId] = [
    targetKindOfPath(targetPath) ?? 'post',
    authorIdOf(target),
    postIdOfPath(targetPath),
  ];
  const { id, ownerId, title = target.name, description, imageUrls = [], tags = [], hiddenReason = null } = target;
  const text = [target.text, target.bio, description?.strategy, description?.audience].filter(Boolean).join('\n');
  const keepAction = isHidden(target) ? 'restore' : 'dismiss';
  const reasons = complaints.map(({ reason, note }) =>
    [t(`report.reason.${reason}`), note].filter(Boolean).join(' · '),
  );
  return (
    <Card>
      <TagRow>
        <Tag label={t(`content.kind.${kind}`)} />
        {openCount > 0 && <Tag icon="flag" tone="danger" label={t('staff.queue.reports', { count: openCount })} />}
        {isHidden(target) && <Tag icon="eye-off" tone="warning" label={t('staff.queue.hidden')} />}
      </TagRow>
      <Byline
        uid={authorId}
        atMs={kind === 'user' ? undefined : (target.createdAt ?? target.at)}
        detail={target.circleName ?? session?.title}
      />
      {!!title && <Text kind="row">{title}</Text>}
      {text !== '' && <Text selectable>{withoutExtraBlankLines(text)}</Text>}
      <Corrections post={target} />
      {imageUrls.length > 0 && <PostImages key={id} post={{ id, imageUrls }} />}
      <PostTags tags={tags} />
      {reasons.length > 0 && <Notice tone="warning" text={[...new Set(reasons)].join('\n')} />}
      {!!hiddenReason && <Notice tone="information" text={t('writing.reason', { reason: hiddenReason })} />}
      <PillRow>
        <Pill
          isOn
          icon="check"
          label={t(`staff.action.${keepAction}`)}
          onPress={() => moderation.run({ action: keepAction, targetPath, seenReason: hiddenReason })}
        />
        {kind !== 'user' && state === 'open' && (
          <Pill
            icon="eye-off"
            label={t(isHidden(target) ? 'staff.queue.keepHidden' : 'staff.action.hide')}
            onPress={onHide}
          />
        )}
        {authorId !== DELETED_USER_ID && (
          <Pill icon="user-x" label={t('staff.action.ban')} onPress={() => onBan(authorId)} />
        )}
        {postId !== null && (
          <Pill icon="message-circle" label={t('staff.queue.thread')} onPress={() => openPost(postId)} />
        )}
        {!!sessionId && (
          <Pill icon="radio" label={t('staff.queue.session')} onPress={() => router.push(`/live/${sessionId}`)} />
        )}
        {!!ownerId && (
          <Pill
            icon="pie-chart"
            label={t('staff.queue.portfolio')}
            onPress={() => router.push(portfolioHref({ ownerId, id }))}
          />
        )}
      </PillRow>
    </Card>
  );
}

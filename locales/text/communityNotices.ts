import type { TFunction } from 'i18next';
import type { CommunityPayload, ModerationPayload, ReplyPayload } from '@/core/community/notices';
import { targetKindOfPath } from '@/core/community/report';
import { portfolioKey } from '@/core/portfolios/portfolio';
import type { NoticeText } from '@/core/user/notices/notice';

function replyText(t: TFunction, { postId, replyId, excerpt, from, postTitle, isAnswer }: ReplyPayload): NoticeText {
  const post = postTitle || t('post.photosOnly');
  return {
    title: from
      ? t(isAnswer ? 'reply.answeredYou' : 'reply.repliedToYou', { name: from.name, post })
      : t('reply.notice'),
    body: excerpt,
    href: `/post/${postId}?reply=${replyId}`,
  };
}

function moderationHref({ outcome, postId, content }: ModerationPayload): string {
  if (outcome.startsWith('report')) return '/about/terms';
  if (postId) return `/post/${postId}`;
  if (!content) return '/me';
  const [, parentId, , id] = content.path.split('/');
  return targetKindOfPath(content.path) === 'comment'
    ? `/live/${parentId}`
    : `/portfolio/${portfolioKey({ ownerId: parentId, id })}`;
}

function moderationText(t: TFunction, payload: ModerationPayload): NoticeText {
  const { outcome, reason, content } = payload;
  const kind = content && targetKindOfPath(content.path);
  const what = t(`outcome.yours.${kind && kind !== 'user' ? kind : 'unknown'}`);
  const quotation = content?.excerpt && t('outcome.quotation', { text: content.excerpt });
  const explanation = reason ? t('writing.reason', { reason }) : t(`outcome.${outcome}.body`);
  return {
    title: t(`outcome.${outcome}.title`, { what }),
    body: [quotation, explanation].filter(Boolean).join('\n'),
    href: moderationHref(payload),
  };
}

export function communityNoticeText(t: TFunction, payload: CommunityPayload): NoticeText {
  return payload.kind === 'reply' ? replyText(t, payload) : moderationText(t, payload);
}

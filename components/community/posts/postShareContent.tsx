import type { TFunction } from 'i18next';
import type { Post } from '@/core/community/post';
import { excerptOf } from '@/core/community/text';
import { localDateTime } from '@/locales/text/times';
import type { ShareContent } from '@/components/share/ShareCard';
import { Text } from '@/components/ui/Text';
import { EvidencePanel } from '../evidence/EvidencePanel';
import { Byline } from '../people/Byline';
import { Corrections } from './Corrections';

const SHARED_TEXT_LENGTH = 240;

/** A post as an image. Its corrections and its whole card go with it. */
export function postShareContent(t: TFunction, post: Post<number>): ShareContent {
  const { id, title, text, circleName, authorId, createdAt, evidence, card } = post;
  return {
    fileName: 'post',
    kindLabel: t('content.kind.post'),
    title: title || circleName,
    detail: localDateTime(createdAt),
    path: `/post/${id}`,
    children: (
      <>
        <Byline uid={authorId} />
        {text !== '' && <Text>{excerptOf(text, SHARED_TEXT_LENGTH)}</Text>}
        <Corrections post={post} />
        {evidence && card && <EvidencePanel evidence={evidence} card={card} />}
      </>
    ),
  };
}

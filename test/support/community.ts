import { newCircle } from '@/core/community/circle';
import { newPostDocs } from '@/core/community/post';
import { newReply } from '@/core/community/reply';

export const CIRCLE = newCircle({ id: 'low-fees', name: 'Low fees', about: 'What funds charge', isClosed: false });
export const PHOTO = { full: '/9j/full', thumbnail: '/9j/small' };

export function postDocs(id, authorId, now, { photos = [], ...fields } = {}) {
  const words = {
    id,
    circleId: fields.circleId ?? CIRCLE.id,
    circleName: CIRCLE.name,
    authorId,
    text: `Post ${id}`,
    tags: [],
  };
  const docs = newPostDocs(words, photos, now);
  return { ...docs, [`posts/${id}`]: { ...docs[`posts/${id}`], ...fields } };
}

export const postOf = (id, ...rest) => postDocs(id, ...rest)[`posts/${id}`];

export function replyOf(postId, id, authorId, createdAt, fields = {}) {
  return { ...newReply({ id, postId, authorId, text: `Reply ${id}` }, createdAt), ...fields };
}

export const BACKTEST = {
  kind: 'backtest',
  mix: '000001:60,000002:40',
  from: '2024-01-02',
  to: '2024-03-04',
  rebalance: 'none',
};

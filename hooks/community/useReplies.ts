import type { Post } from '@/core/community/post';
import { inThreadOrder } from '@/core/community/reply';
import type { Cursor, Page } from '@/lib/common/firebase/pages';
import { fetchConversation, fetchReplies, withReplyLikesOf, type ReplyWithLike } from '@/lib/community/replies';
import { userQueryKey, useSession } from '@/stores/user/session';
import { usePaged, type Paged } from '../common/usePaged';
import { useUndatedData, type ScreenData } from '../common/useScreenData';
import { useUnblocked } from './useBlocks';

/** A post's replies, each answer under what it answers. With `replyId`, only the conversation around that reply. */
export function useReplies(post: Post<number> | null | undefined, replyId?: string): ScreenData<Paged<ReplyWithLike>> {
  const uid = useSession((session) => session.account?.uid);
  const fetch = async (of: Post<number>, after: Cursor): Promise<Page<ReplyWithLike>> =>
    withReplyLikesOf(uid, await (replyId ? fetchConversation(of.id, replyId, after) : fetchReplies(of, after)));
  const replies = usePaged(
    [...userQueryKey(uid, 'replies'), post?.id, replyId],
    post ? (after) => fetch(post, after) : null,
  );
  const { data, ...state } = useUnblocked(replies, { showsAllToStaff: true });
  return useUndatedData({ ...state, data: data && { ...data, docs: inThreadOrder(data.docs) } });
}

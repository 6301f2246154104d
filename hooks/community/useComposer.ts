import { useQuery } from '@tanstack/react-query';
import { MAX_PHOTOS } from '@/core/community/photos';
import { lengthOf, MAX_POST_LENGTH } from '@/core/community/post';
import { MAX_REPLY_LENGTH } from '@/core/community/reply';
import { MAX_COMMENT_LENGTH } from '@/core/learning/session';
import { photoStore } from '@/lib/community/photoStore';
import { requestPhotoPermission, pickPhotos } from '@/lib/community/photos';
import { StorageError } from '@/lib/common/errors';
import {
  attachPhoto,
  changePostDraft,
  EMPTY_DRAFT,
  typedSince,
  usePostDrafts,
  type PostDraft,
} from '@/stores/community/postDrafts';
import type { Account } from '@/stores/user/session';
import { useTranslation } from '../common/useTranslation';
import { useWrite } from '../common/useWrite';
import { useWriteRestriction } from './useWriteRestriction';

export interface Composer {
  draft: PostDraft;
  length: number;
  maxLength: number;
  isEmpty: boolean;
  /** Why it cannot be sent. */
  restriction: string | undefined;
  /** Why the last try failed. */
  error: string | undefined;
  isSending: boolean;
  write: (text: string) => void;
  send: () => void;
}

export interface PhotoAttacher {
  isBusy: boolean;
  isDenied: boolean;
  errors: string[];
  pick: () => void;
}

const MAX_LENGTHS = { posts: MAX_POST_LENGTH, replies: MAX_REPLY_LENGTH, comments: MAX_COMMENT_LENGTH };

/** The state of a post, reply or comment that is being written. It is stored on the device as it is typed. */
export function useComposer(
  key: string,
  kind: keyof typeof MAX_LENGTHS,
  send: (account: Account, draft: PostDraft) => Promise<void>,
  onSent?: () => void,
): Composer {
  const { t } = useTranslation();
  const stored = usePostDrafts((drafts) => drafts[key]) ?? EMPTY_DRAFT;
  const writeRestriction = useWriteRestriction(kind);
  const sending = useWrite(send, { key, showsError: true, onDoneIfMounted: onSent });

  // A reply or a comment leaves the box as it is sent, so that the next can be typed. It stays at the start of the stored
  // draft until the server has it, and so comes back if sending fails.
  const sent = kind !== 'posts' && sending.pendingInput?.id === stored.id ? sending.pendingInput : undefined;
  const draft = sent ? { ...stored, text: typedSince(sent, stored) } : stored;

  const [length, maxLength] = [lengthOf(draft.text.trim()), MAX_LENGTHS[kind]];
  const restriction =
    writeRestriction?.text ?? (length > maxLength ? t('composer.tooLong', { count: length - maxLength }) : undefined);
  return {
    draft,
    length,
    maxLength,
    isEmpty: length === 0 && draft.photoIds.length === 0,
    restriction,
    error: sending.errorText,
    isSending: sending.isBusy,
    write: (text) => changePostDraft(key, () => ({ text: sent ? `${sent.text} ${text}` : text })),
    send: () => sending.run(draft),
  };
}

export function usePhotoAttacher(key: string, attachedCount: number): PhotoAttacher {
  const { t } = useTranslation();
  const picking = useWrite(
    async () => {
      if (!(await requestPhotoPermission())) return null;
      const { photos, skipped } = await pickPhotos(MAX_PHOTOS - attachedCount);
      for (const photo of photos) await attachPhoto(key, photo);
      return skipped;
    },
    { showsError: true },
  );
  const pickError = picking.error instanceof StorageError ? picking.errorText : picking.error && t('photo.failed');
  const skipped = picking.result?.map(({ error, name }) => t(`photo.${error}`, { name }));
  return {
    isBusy: picking.isBusy,
    isDenied: picking.result === null,
    errors: pickError ? [pickError] : (skipped ?? []),
    pick: picking.run,
  };
}

export function useDraftThumbnail(photoId: string): string | null | undefined {
  const queryFn = async (): Promise<string | null> => (await photoStore.get(photoId))?.thumbnail ?? null;
  return useQuery({ queryKey: ['draftPhoto', photoId], queryFn }).data;
}

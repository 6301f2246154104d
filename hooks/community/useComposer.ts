import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { MAX_PHOTOS } from '@/core/community/photos';
import { lengthOf, POST_MAX_LENGTH, REPLY_MAX_LENGTH } from '@/core/community/post';
import { COMMENT_MAX_LENGTH } from '@/core/learning/session';
import { photoStore } from '@/lib/community/photoStore';
import { mayReadPhotos, pickPhotos } from '@/lib/community/photos';
import { queryClient } from '@/lib/common/queries';
import {
  attachPhoto,
  changePostDraft,
  EMPTY_DRAFT,
  usePostDrafts,
  type PostDraft,
} from '@/stores/community/postDrafts';
import { useWriteRestriction } from './useWriteRestriction';
import { useWriteFailure } from '../common/useWriteFailure';

export interface Composer {
  draft: PostDraft;
  length: number;
  maxLength: number;
  isEmpty: boolean;
  /** Why it cannot be sent. */
  bar: string | undefined;
  /** Why the last try failed. */
  failure: string | undefined;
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

const MAX_LENGTHS = { posts: POST_MAX_LENGTH, replies: REPLY_MAX_LENGTH, comments: COMMENT_MAX_LENGTH };

/** A post, a reply or a comment in the making. It is stored on the device as it is typed. */
export function useComposer(
  key: string,
  kind: keyof typeof MAX_LENGTHS,
  deliver: (draft: PostDraft) => Promise<void>,
  onSent?: () => void,
): Composer {
  const { t } = useTranslation();
  const draft = usePostDrafts((drafts) => drafts[key]) ?? EMPTY_DRAFT;
  const writeBar = useWriteRestriction(kind);
  const explain = useWriteFailure();
  const mutationKey = ['send', key];
  const sending = useMutation({ mutationKey, mutationFn: deliver });

  const [length, maxLength] = [lengthOf(draft.text.trim()), MAX_LENGTHS[kind]];
  const bar = writeBar?.text ?? (length > maxLength ? t('composer.tooLong', { count: length - maxLength }) : undefined);
  return {
    draft,
    length,
    maxLength,
    isEmpty: length === 0 && draft.photoIds.length === 0,
    bar,
    failure: sending.isError && bar === undefined ? explain(sending.error) : undefined,
    isSending: sending.isPending,
    write: (text) => changePostDraft(key, () => ({ text })),
    send() {
      // A second tap can come before the render that disables the button.
      if (queryClient.isMutating({ mutationKey }) === 0) sending.mutate(draft, { onSuccess: onSent });
    },
  };
}

export function usePhotoAttacher(key: string, attachedCount: number): PhotoAttacher {
  const { t } = useTranslation();
  const picking = useMutation({
    async mutationFn() {
      if (!(await mayReadPhotos())) return null;
      const { photos, leftOut } = await pickPhotos(MAX_PHOTOS - attachedCount);
      for (const photo of photos) await attachPhoto(key, photo);
      return leftOut;
    },
  });
  const leftOut = picking.data?.map(({ error, name }) => t(`photo.${error}`, { name }));
  return {
    isBusy: picking.isPending,
    isDenied: picking.data === null,
    errors: picking.isError ? [t('photo.failed')] : (leftOut ?? []),
    pick: () => void (picking.isPending || picking.mutate()),
  };
}

export function useDraftThumbnail(photoId: string): string | null | undefined {
  const queryFn = async (): Promise<string | null> => (await photoStore.get(photoId))?.thumbnail ?? null;
  return useQuery({ queryKey: ['draftPhoto', photoId], queryFn }).data;
}

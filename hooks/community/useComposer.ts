import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { MOST_PHOTOS } from '@/core/community/photos';
import { lengthOf, POST_MAX_LENGTH, REPLY_MAX_LENGTH } from '@/core/community/post';
import { COMMENT_MAX_LENGTH } from '@/core/learning/session';
import { photoShelf } from '@/lib/community/photoShelf';
import { mayReadPhotos, pickPhotos } from '@/lib/community/photos';
import { queryClient } from '@/lib/common/queries';
import { attachPhoto, changeUnsent, NOTHING_WRITTEN, useUnsent, type Unsent } from '@/stores/community/unsent';
import { useWriteBar } from './useWriteBar';
import { useWriteFailure } from '../common/useWriteFailure';

export interface Composer {
  draft: Unsent;
  length: number;
  mostLength: number;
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
  problems: string[];
  pick: () => void;
}

const MOST_LENGTHS = { posts: POST_MAX_LENGTH, replies: REPLY_MAX_LENGTH, comments: COMMENT_MAX_LENGTH };

/** A post, a reply or a comment in the making. It is stored on the device as it is typed. */
export function useComposer(
  key: string,
  kind: keyof typeof MOST_LENGTHS,
  deliver: (draft: Unsent) => Promise<void>,
  onSent?: () => void,
): Composer {
  const { t } = useTranslation();
  const draft = useUnsent((drafts) => drafts[key]) ?? NOTHING_WRITTEN;
  const writeBar = useWriteBar(kind);
  const explain = useWriteFailure();
  const mutationKey = ['send', key];
  const sending = useMutation({ mutationKey, mutationFn: deliver });

  const [length, mostLength] = [lengthOf(draft.text.trim()), MOST_LENGTHS[kind]];
  const bar =
    writeBar?.text ?? (length > mostLength ? t('composer.tooLong', { count: length - mostLength }) : undefined);
  return {
    draft,
    length,
    mostLength,
    isEmpty: length === 0 && draft.photoIds.length === 0,
    bar,
    failure: sending.isError && bar === undefined ? explain(sending.error) : undefined,
    isSending: sending.isPending,
    write: (text) => changeUnsent(key, () => ({ text })),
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
      const { photos, leftOut } = await pickPhotos(MOST_PHOTOS - attachedCount);
      for (const photo of photos) await attachPhoto(key, photo);
      return leftOut;
    },
  });
  const leftOut = picking.data?.map(({ problem, name }) => t(`photo.${problem}`, { name }));
  return {
    isBusy: picking.isPending,
    isDenied: picking.data === null,
    problems: picking.isError ? [t('photo.failed')] : (leftOut ?? []),
    pick: () => void (picking.isPending || picking.mutate()),
  };
}

export function useDraftThumbnail(photoId: string): string | null | undefined {
  const queryFn = async (): Promise<string | null> => (await photoShelf.get(photoId))?.thumbnail ?? null;
  return useQuery({ queryKey: ['draftPhoto', photoId], queryFn }).data;
}

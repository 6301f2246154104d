import type { Evidence } from '@/core/community/evidence/evidence';
import { communityPaths } from '@/core/community/paths';
import type { Photo } from '@/core/community/post';
import type { Reply } from '@/core/community/reply';
import { photoStore } from '@/lib/community/photoStore';
import { writeToDevice } from '@/lib/common/errors';
import { newId } from '@/lib/common/ids';
import { storedOnDevice } from '../common/storedOnDevice';

/** A post or a reply that is being written. It keeps its id until it is sent, so that a retry cannot double it. */
export interface PostDraft {
  id: string;
  text: string;
  tags: string[];
  photoIds: string[];
  title?: string;
  evidence?: Evidence;
  /** The reply that this one answers. */
  answering?: Pick<Reply<number>, 'id' | 'authorId' | 'threadAt'>;
}

/** What has been typed into a draft since this version of it was sent. */
export function typedSince(sent: PostDraft, current: PostDraft): string {
  const isSameDraft = current.id === sent.id && current.text.startsWith(sent.text);
  return isSameDraft ? current.text.slice(sent.text.length).trimStart() : current.text;
}

export const EMPTY_DRAFT: PostDraft = { id: '', text: '', tags: [], photoIds: [] };

export const usePostDrafts = storedOnDevice<Partial<Record<string, PostDraft>>>('unsent', {});

/** `parentPath` is the path of the circle or the post that the draft is for. */
export function postDraftKey(uid: string, parentPath: string): string {
  return `${uid}/${parentPath}`;
}

export function changePostDraft(key: string, change: (before: PostDraft) => Partial<PostDraft>): void {
  const before = usePostDrafts.getState()[key] ?? { ...EMPTY_DRAFT, id: newId() };
  usePostDrafts.setState({ [key]: { ...before, ...change(before) } });
}

export function attachEvidence(uid: string, circleId: string, evidence: Evidence): void {
  changePostDraft(postDraftKey(uid, communityPaths.circle(circleId)), () => ({ evidence }));
}

export async function attachPhoto(key: string, photo: Photo): Promise<void> {
  const id = newId();
  await writeToDevice(() => photoStore.put(id, photo));
  changePostDraft(key, ({ photoIds }) => ({ photoIds: [...photoIds, id] }));
}

export async function detachPhoto(key: string, id: string): Promise<void> {
  changePostDraft(key, ({ photoIds }) => ({ photoIds: photoIds.filter((each) => each !== id) }));
  await photoStore.remove(id);
}

export async function discardPostDraft(key: string): Promise<void> {
  const { [key]: discarded, ...kept } = usePostDrafts.getState();
  usePostDrafts.setState(kept, true);
  for (const id of discarded?.photoIds ?? []) await photoStore.remove(id);
}

export async function discardAllPostDrafts(uid: string): Promise<void> {
  for (const key of Object.keys(usePostDrafts.getState()))
    if (key.startsWith(postDraftKey(uid, ''))) await discardPostDraft(key);
}

import type { Photo } from '@/core/community/post';
import { photoShelf } from '@/lib/community/photoShelf';
import { newId } from '@/lib/common/ids';
import { storedOnDevice } from '../common/storedOnDevice';

/** A post or a reply that is being written. It keeps its id until it is sent, so that a retry cannot double it. */
export interface Unsent {
  id: string;
  text: string;
  tags: string[];
  photoIds: string[];
}

export const NOTHING_WRITTEN: Unsent = { id: '', text: '', tags: [], photoIds: [] };

export const useUnsent = storedOnDevice<Partial<Record<string, Unsent>>>('unsent', {});

/** `place` is the path of the circle or the post that it is for. */
export function unsentKey(uid: string, place: string): string {
  return `${uid}/${place}`;
}

export function changeUnsent(key: string, change: (before: Unsent) => Partial<Unsent>): void {
  const before = useUnsent.getState()[key] ?? { ...NOTHING_WRITTEN, id: newId() };
  useUnsent.setState({ [key]: { ...before, ...change(before) } });
}

export async function attachPhoto(key: string, photo: Photo): Promise<void> {
  const id = newId();
  await photoShelf.put(id, photo);
  changeUnsent(key, ({ photoIds }) => ({ photoIds: [...photoIds, id] }));
}

export async function detachPhoto(key: string, id: string): Promise<void> {
  changeUnsent(key, ({ photoIds }) => ({ photoIds: photoIds.filter((each) => each !== id) }));
  await photoShelf.remove(id);
}

export async function discardUnsent(key: string): Promise<void> {
  const { [key]: discarded, ...kept } = useUnsent.getState();
  useUnsent.setState(kept, true);
  for (const id of discarded?.photoIds ?? []) await photoShelf.remove(id);
}

export async function discardAllUnsent(uid: string): Promise<void> {
  for (const key of Object.keys(useUnsent.getState())) if (key.startsWith(unsentKey(uid, ''))) await discardUnsent(key);
}

import { communityPaths } from '@/core/community/paths';
import { isHidden, targetKindOfPath, postIdOfPath, type Reported } from '@/core/community/report';
import { errorKindOf, WriteError } from '@/lib/common/errors';
import { fetchIfVisible } from '@/lib/common/firebase/visibleDocs';

/** The rules never say why they deny a write. `findCause` then runs, and throws a better error if it finds the cause. */
export async function withDenialCause<Result>(
  write: Promise<Result>,
  findCause: () => Promise<unknown>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (errorKindOf(error) === 'denied') await findCause();
    throw error;
  }
}

/** Throws if the post, reply, comment, portfolio or user at this path has been hidden or deleted. */
export async function requireVisible(path: string): Promise<void> {
  const [kind = 'post', postId] = [targetKindOfPath(path), postIdOfPath(path)];
  if (kind === 'reply' && postId) await requireVisible(communityPaths.post(postId));
  const doc = await fetchIfVisible<Reported>(path);
  if (!doc || doc.deleted || isHidden(doc)) throw new WriteError((t) => t(`writing.gone.${kind}`));
}

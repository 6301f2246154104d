import type { Application } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { newReport, type ReportDetails } from '@/core/community/report';
import { followPath, MAX_PEOPLE_FOLLOWED, type Follow } from '@/core/user/follow';
import { paths } from '@/core/common/documents/paths';
import { MAX_BLOCKED_USERS, type User } from '@/core/user/user';
import { queryClient } from '@/lib/common/queries';
import { listChange, removeDoc, serverNow, writeListed } from '@/lib/common/firebase/writes';
import { writeLimited } from '../common/limitedWrites';
import { ownListResource, setListed, type OwnList } from '../common/ownLists';
import { actAs, userQueryKey, type Account } from '../user/session';
import { NotSentError, requireNoBlockedWord, sendContent } from './sendContent';

export const BLOCKS: OwnList = {
  pathOf: communityPaths.blocks,
  field: 'userIds',
  limit: { maxIds: MAX_BLOCKED_USERS, textOf: (t) => t('writing.tooManyBlocked') },
};

export const FOLLOWING: OwnList = { pathOf: communityPaths.following, field: 'followedIds' };

export type ProfileFields = Required<Pick<User<never>, 'displayName' | 'bio' | 'avatarUrl'>>;

export function personQueryKey(uid: string): string[] {
  return ['person', uid];
}

export async function saveProfile(account: Account, { displayName, bio, avatarUrl }: ProfileFields): Promise<void> {
  await actAs(account, async () => {
    await requireNoBlockedWord([displayName, bio]);
    const docs = { [paths.user(account.uid)]: { displayName: displayName.trim(), bio: bio.trim(), avatarUrl } };
    await writeLimited({ uid: account.uid, kind: 'profile', docs, isUpdate: true });
  });
  for (const queryKey of [userQueryKey(account.uid, 'profile'), personQueryKey(account.uid)])
    await queryClient.invalidateQueries({ queryKey });
}

async function followPerson(uid: string, targetId: string): Promise<void> {
  const follow: Follow<object> = { userId: uid, targetType: 'user', targetId, createdAt: serverNow() };
  const docs = {
    [followPath(uid, 'user', targetId)]: follow,
    [FOLLOWING.pathOf(uid)]: listChange(FOLLOWING.field, targetId, true),
  };
  await writeLimited({ uid, kind: 'follows', docs });
}

/** The list goes last. If that write fails the person still shows as followed, and the user can try again. */
async function unfollowPerson(uid: string, targetId: string): Promise<void> {
  await removeDoc(followPath(uid, 'user', targetId));
  await writeListed(FOLLOWING.pathOf(uid), FOLLOWING.field, targetId, false);
}

export async function setFollowingPerson(account: Account, targetId: string, isFollowing: boolean): Promise<void> {
  const following = ownListResource(FOLLOWING, account);
  await actAs(account, async () => {
    // The user's other device may have done it already.
    const ids = (await queryClient.fetchQuery({ ...following, staleTime: 0 })).value;
    if (ids.includes(targetId) === isFollowing) return;
    if (isFollowing && ids.length >= MAX_PEOPLE_FOLLOWED) throw new NotSentError('tooManyFollowed');
    await (isFollowing ? followPerson : unfollowPerson)(account.uid, targetId);
    queryClient.setQueryData<User<number> | null>(
      personQueryKey(targetId),
      (person) =>
        person && { ...person, followerCount: Math.max(0, (person.followerCount ?? 0) + (isFollowing ? 1 : -1)) },
    );
  });
  await queryClient.invalidateQueries({ queryKey: following.queryKey });
}

export async function setBlocked(account: Account, uid: string, isBlocked: boolean): Promise<void> {
  await setListed(BLOCKS, account, uid, isBlocked);
}

/** False if this user had reported it before. */
export function sendReport(account: Account, targetPath: string, details: ReportDetails): Promise<boolean> {
  const report = newReport(account.uid, targetPath, details, serverNow());
  return sendContent(account, {
    kind: 'reports',
    docs: { [communityPaths.report(account.uid, targetPath)]: report },
    texts: [],
  });
}

export async function applyAsPlanner(account: Account, statement: string): Promise<void> {
  const [userId, path] = [account.uid, communityPaths.application(account.uid)];
  const application: Application<object> = { userId, statement, state: 'pending', reason: '', createdAt: serverNow() };
  await actAs(account, () =>
    writeLimited({ uid: userId, kind: 'applications', docs: { [path]: application }, isUpdate: true }),
  );
  await queryClient.invalidateQueries({ queryKey: userQueryKey(userId, path) });
}

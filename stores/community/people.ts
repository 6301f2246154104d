import type { Application } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { communityQueries } from '@/core/community/queries';
import { newReport, type ReportDetails } from '@/core/community/report';
import { followPath, MAX_PEOPLE_FOLLOWED, type Follow } from '@/core/user/follow';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { MAX_BLOCKED_USERS, type User } from '@/core/user/user';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { fetchPage } from '@/lib/common/firebase/pages';
import { queryClient } from '@/lib/common/queries';
import { removeDoc, serverNow, writeFields } from '@/lib/common/firebase/writes';
import { setListed, type OwnList } from '../common/ownLists';
import { actAs, confirmAccount, userQueryKey, type Account } from '../user/session';
import { NotSentError, requireNoBlockedWord, sendContent } from './sendContent';

export const BLOCKS: OwnList = {
  pathOf: communityPaths.blocks,
  field: 'userIds',
  limit: { maxIds: MAX_BLOCKED_USERS, textOf: (t) => t('writing.tooManyBlocked') },
};

export type ProfileFields = Required<Pick<User<never>, 'displayName' | 'bio' | 'avatarUrl'>>;

export function personQueryKey(uid: string): string[] {
  return ['person', uid];
}

export async function saveProfile(account: Account, { displayName, bio, avatarUrl }: ProfileFields): Promise<void> {
  await actAs(account, async () => {
    await requireNoBlockedWord([displayName, bio]);
    await writeFields(paths.user(account.uid), { displayName: displayName.trim(), bio: bio.trim(), avatarUrl });
  });
  for (const queryKey of [userQueryKey(account.uid, 'profile'), personQueryKey(account.uid)])
    await queryClient.invalidateQueries({ queryKey });
}

export async function fetchFollowedIds(account: Account): Promise<string[]> {
  await confirmAccount(account);
  const boundQuery = bindQuery(communityQueries.followed, { targetType: 'user' }, paths.user(account.uid));
  return (await fetchPage<Follow<number>>(boundQuery, null, MAX_PEOPLE_FOLLOWED)).docs.map(({ targetId }) => targetId);
}

export async function setFollowingPerson(account: Account, targetId: string, isFollowing: boolean): Promise<void> {
  const path = followPath(account.uid, 'user', targetId);
  const follow: Follow<object> = { userId: account.uid, targetType: 'user', targetId, createdAt: serverNow() };
  await actAs(account, async () => {
    // The user's other device may have done it already.
    if (!!(await fetchDoc(path)) === isFollowing) return;
    if (isFollowing && (await fetchFollowedIds(account)).length >= MAX_PEOPLE_FOLLOWED)
      throw new NotSentError('tooManyFollowed');
    await (isFollowing ? writeFields(path, follow) : removeDoc(path));
    queryClient.setQueryData<User<number> | null>(
      personQueryKey(targetId),
      (person) =>
        person && { ...person, followerCount: Math.max(0, (person.followerCount ?? 0) + (isFollowing ? 1 : -1)) },
    );
  });
  for (const subject of [path, 'followedPeople'])
    await queryClient.invalidateQueries({ queryKey: userQueryKey(account.uid, subject) });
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
  await actAs(account, () => writeFields(path, application));
  await queryClient.invalidateQueries({ queryKey: userQueryKey(userId, path) });
}

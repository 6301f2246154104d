import type { Application } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { targetKindOfPath, newReport, type Report, type ReportDetails } from '@/core/community/report';
import { followPath, MAX_PEOPLE_FOLLOWED, type Follow } from '@/core/user/follow';
import { paths } from '@/core/common/documents/paths';
import { MAX_BLOCKED_USERS, type User } from '@/core/user/user';
import { keysOf, recordOf } from '@/core/common/collections/records';
import { isNameReserved, reservedNamePath, type ReservedName } from '@/core/user/reservedNames';
import { WriteError } from '@/lib/common/errors';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { queryClient } from '@/lib/common/queries';
import { listChange, removeDoc, serverNow, writeListed } from '@/lib/common/firebase/writes';
import { writeLimited } from '../common/limitedWrites';
import { fetchOwnList, ownListResource, setListed, type OwnList } from '../common/ownLists';
import { actAs, userQueryKey, type Account } from '../user/session';
import { requireVisible, withDenialCause } from './denials';
import { NotSentError, requireNoBlockedWord } from './sendContent';

export const BLOCKS: OwnList = {
  pathOf: communityPaths.blocks,
  field: 'userIds',
  limit: { maxIds: MAX_BLOCKED_USERS, textOf: (t) => t('writing.tooManyBlocked') },
  quota: 'blocks',
};

export const FOLLOWING: OwnList = { pathOf: communityPaths.following, field: 'followedIds' };

export type ProfileFields = Required<Pick<User<never>, 'displayName' | 'bio' | 'avatarUrl'>>;

export function personQueryKey(uid: string): string[] {
  return ['person', uid];
}

/** Keeps users that a list has read, so that their bylines need not read them again. */
export function rememberPeople(people: User<number>[]): User<number>[] {
  for (const person of people) queryClient.setQueryData(personQueryKey(person.id), person);
  return people;
}

/** Reloads the user's own name, role, ban and application. */
export async function refreshOwnProfile(uid: string): Promise<void> {
  const subjects = ['profile', communityPaths.ban(uid), communityPaths.application(uid)];
  const queryKeys = [personQueryKey(uid), ...subjects.map((subject) => userQueryKey(uid, subject))];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

async function requireFreeName(uid: string, displayName: string): Promise<void> {
  const reservation = await fetchDoc<ReservedName>(reservedNamePath(displayName));
  if (isNameReserved(displayName, reservation, uid)) throw new WriteError((t) => t('nameError.reserved'));
}

/** Writes only the fields that were edited, so that it cannot undo what another device has saved. */
export async function saveProfile(
  account: Account,
  { opened, edited }: Record<'opened' | 'edited', ProfileFields>,
): Promise<void> {
  const { uid } = account;
  const editedFields = keysOf(edited).filter((field) => edited[field] !== opened[field]);
  const changes = recordOf(editedFields, (field) => edited[field]?.trim() ?? null);
  await actAs(account, async () => {
    if (editedFields.length === 0) return;
    await requireNoBlockedWord([changes.displayName ?? '', changes.bio ?? '']);
    if (changes.displayName) await requireFreeName(uid, changes.displayName);
    await writeLimited({ uid, kind: 'profile', docs: { [paths.user(uid)]: changes }, isUpdate: true });
  });
  await refreshOwnProfile(uid);
}

function showFollowerCount(uid: string, change: 1 | -1): void {
  queryClient.setQueryData<User<number> | null>(
    personQueryKey(uid),
    (person) => person && { ...person, followerCount: Math.max(0, (person.followerCount ?? 0) + change) },
  );
}

async function followPerson(uid: string, targetId: string): Promise<void> {
  const follow: Follow<object> = { userId: uid, targetType: 'user', targetId, createdAt: serverNow() };
  const docs = {
    [followPath(uid, 'user', targetId)]: follow,
    [FOLLOWING.pathOf(uid)]: listChange(FOLLOWING.field, targetId, true),
  };
  const write = writeLimited({ uid, kind: 'follows', docs });
  const isNew = await withDenialCause(write, () => requireVisible(paths.user(targetId)));
  // A follow that 0.2.1 stored is not on the list until the server has upgraded it.
  if (!isNew) await writeListed(FOLLOWING.pathOf(uid), FOLLOWING.field, targetId, true);
  else showFollowerCount(targetId, 1);
}

/** The list goes last. If that write fails the person still shows as followed, and the user can try again. */
async function unfollowPerson(uid: string, targetId: string): Promise<void> {
  await removeDoc(followPath(uid, 'user', targetId));
  await writeListed(FOLLOWING.pathOf(uid), FOLLOWING.field, targetId, false);
  showFollowerCount(targetId, -1);
}

export async function setFollowingPerson(account: Account, targetId: string, isFollowing: boolean): Promise<void> {
  await actAs(account, async () => {
    // The user's other device may have done it already.
    const ids = await fetchOwnList(FOLLOWING, account, { isFresh: true });
    if (ids.includes(targetId) === isFollowing) return;
    if (isFollowing && ids.length >= MAX_PEOPLE_FOLLOWED) throw new NotSentError('tooManyFollowed');
    await (isFollowing ? followPerson : unfollowPerson)(account.uid, targetId);
  });
  await queryClient.invalidateQueries({ queryKey: ownListResource(FOLLOWING, account).queryKey });
}

export async function setBlocked(account: Account, uid: string, isBlocked: boolean): Promise<void> {
  await setListed(BLOCKS, account, uid, isBlocked);
}

/** False if this user had reported it before. A person can be reported again once the last report is resolved. */
export function sendReport(account: Account, targetPath: string, details: ReportDetails): Promise<boolean> {
  const { uid } = account;
  const path = communityPaths.report(uid, targetPath);
  return actAs(account, async () => {
    const earlier = targetKindOfPath(targetPath) === 'user' ? await fetchDoc<Report<number>>(path) : null;
    const docs = { [path]: newReport(uid, targetPath, details, serverNow()) };
    const write = writeLimited({ uid, kind: 'reports', docs, isUpdate: earlier?.state === 'resolved' });
    return withDenialCause(write, () => requireVisible(targetPath));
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

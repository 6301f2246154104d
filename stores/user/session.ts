import { HOUR_MS } from '@/core/common/dates';
import { CHECK_NAME, type NameError } from '@/core/user/nameCheck';
import type { Role, User } from '@/core/user/user';
import { createLogin, fetchProfile, watchIdentity, type Identity, type Login } from '@/lib/user/auth';
import { errorKindOf, WriteError } from '@/lib/common/errors';
import { callServer } from '@/lib/common/firebase/calls';
import { queryClient } from '@/lib/common/queries';
import { storedOnDevice } from '../common/storedOnDevice';

/** Name and role are null until they have been read from the server. */
export interface Account extends Identity {
  displayName: string | null;
  role: Role | null;
}

interface Session {
  account: Account | null;
}

/** Stored without its tokens, so that a start shows the user's ledger without waiting for the network. */
export const useSession = storedOnDevice<Session>('session', { account: null });

/** Whatever is kept in memory for a user goes under this key, and is dropped when they leave. */
export function userQueryKey(uid: string | undefined, subject: string): string[] {
  return ['user', uid ?? 'guest', subject];
}

// Firebase announces a new user before the call that created them returns.
let nameBeingSignedUp: string | null = null;

export class NameRejectedError extends WriteError {
  constructor(
    readonly displayName: string,
    error: NameError,
  ) {
    super((t) => t(`nameError.${error.kind}`, { word: 'word' in error ? error.word : '' }));
  }
}

export async function signUp(login: Login, displayName: string): Promise<void> {
  const nameError = await callServer(CHECK_NAME, { displayName });
  if (nameError) throw new NameRejectedError(displayName, nameError);
  nameBeingSignedUp = displayName;
  await createLogin(login).catch((error: unknown) => {
    nameBeingSignedUp = null;
    throw error;
  });
}

/** Keeps the session in step with Firebase. Returns how to stop. */
export function syncSessionWithAuth(onSignedOut: (uid: string) => void): () => void {
  return watchIdentity((identity) => {
    const previousUid = useSession.getState().account?.uid;
    if (identity?.uid === previousUid) return;
    useSession.setState({ account: identity && { ...identity, displayName: nameBeingSignedUp, role: null } });
    nameBeingSignedUp = null;
    if (!previousUid) return;
    queryClient.removeQueries({ queryKey: ['user', previousUid] });
    onSignedOut(previousUid);
  });
}

/** Asks for the user's document, and keeps the session's name and role in step with it. */
export function profileQuery({ uid, displayName }: Account): {
  queryKey: string[];
  queryFn: () => Promise<User<number>>;
} {
  return {
    queryKey: userQueryKey(uid, 'profile'),
    async queryFn() {
      const user = await fetchProfile(uid, displayName);
      const { account } = useSession.getState();
      const hasChanged =
        account?.uid === uid && (account.displayName !== user.displayName || account.role !== user.role);
      if (hasChanged) useSession.setState({ account: { ...account, displayName: user.displayName, role: user.role } });
      return user;
    },
  };
}

/** The rules read the user's document, so every request for their data waits for this first. */
export async function confirmAccount(account: Account): Promise<void> {
  await queryClient.fetchQuery({ ...profileQuery(account), staleTime: HOUR_MS, gcTime: HOUR_MS });
}

/** Runs a write for this user. An error may be the first sign of a ban or a lost role, so it reloads their document. */
export async function actAs<Result>(account: Account, write: () => Promise<Result>): Promise<Result> {
  await confirmAccount(account);
  return write().catch(async (error: unknown) => {
    if (errorKindOf(error) !== 'unreachable')
      await queryClient.prefetchQuery({ ...profileQuery(account), staleTime: 0 });
    throw error;
  });
}

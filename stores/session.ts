import { HOUR_MS } from '@/core/dates';
import type { Role } from '@/core/user';
import { createLogin, fetchProfile, watchIdentity, type Identity, type Login } from '@/lib/account/auth';
import { queryClient } from '@/lib/queries';
import { storedOnDevice } from './storedOnDevice';

/** Name and role are null until the server has told them. */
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

export async function signUp(login: Login, displayName: string): Promise<void> {
  nameBeingSignedUp = displayName;
  await createLogin(login).catch((error: unknown) => {
    nameBeingSignedUp = null;
    throw error;
  });
}

/** Keeps the session in step with Firebase. Returns how to stop. */
export function followSignIns(): () => void {
  return watchIdentity((identity) => {
    const leaving = useSession.getState().account?.uid;
    if (identity?.uid === leaving) return;
    useSession.setState({ account: identity && { ...identity, displayName: nameBeingSignedUp, role: null } });
    nameBeingSignedUp = null;
    if (leaving) queryClient.removeQueries({ queryKey: ['user', leaving] });
  });
}

/** The rules read the user's document, so every request for their data waits for this first. */
export async function confirmAccount({ uid, displayName }: Account): Promise<void> {
  const profile = await queryClient.fetchQuery({
    queryKey: userQueryKey(uid, 'profile'),
    queryFn: () => fetchProfile(uid, displayName),
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });
  const { account } = useSession.getState();
  const isNews = account?.uid === uid && (account.displayName !== profile.displayName || account.role !== profile.role);
  if (isNews) useSession.setState({ account: { ...account, ...profile } });
}

import { router } from 'expo-router';
import { useSession, type Account } from './session';

let waitingAction: ((account: Account) => void) | null = null;

/** Runs the action now, or once a guest has signed in. Sign-in opens over the present screen, which keeps its state. */
export function signInFirst(action: (account: Account) => void): void {
  const { account } = useSession.getState();
  if (account) return action(account);
  waitingAction = action;
  // Unlike `push`, this opens one screen however often it is called.
  router.navigate({ pathname: '/sign-in', params: { reason: 'save' } });
}

/** Call as the sign-in screen closes. If the user is still a guest, the waiting action is dropped. */
export function resumeAfterSignIn(): void {
  const { account } = useSession.getState();
  const action = waitingAction;
  waitingAction = null;
  if (account) action?.(account);
}

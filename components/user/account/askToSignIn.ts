import { router } from 'expo-router';

/** Opens sign-in over the present screen, which keeps all that was typed in it. */
export function askToSignIn(): void {
  router.push({ pathname: '/sign-in', params: { reason: 'save' } });
}

import { WriteError } from '@/lib/common/errors';
import { shieldLastTap } from '@/stores/common/tapShield';
import { useSession, type Account } from '@/stores/user/session';
import { signInFirst } from '@/stores/user/signInFirst';
import { useAsyncAction, type ActionOptions, type AsyncAction } from './useAsyncAction';

/**
 * The one way to change a user's data, on the device or on the server. A guest signs in first, and the write then
 * goes ahead with the input of their tap. So pass what was asked for as the input: `run(true)`, not a toggle.
 * To reject a write, throw a `WriteError`.
 */
export function useWrite<Input = void, Result = unknown>(
  write: (account: Account, input: Input) => Promise<Result>,
  options?: ActionOptions<Input, Result>,
): AsyncAction<Input, Result> {
  const action = useAsyncAction((input: Input) => {
    const { account } = useSession.getState();
    if (!account) throw new WriteError((t) => t('writing.guest'));
    return write(account, input);
  }, options);
  return {
    ...action,
    run(input) {
      // For a guest, it is the sign-in screen that moves under the finger.
      shieldLastTap();
      signInFirst(() => action.run(input));
    },
  };
}

import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useWriteFailure } from '@/hooks/common/useWriteFailure';
import { useSession, type Account } from '@/stores/user/session';
import { toast } from '@/lib/common/toast';

export interface Action<Input> {
  run: (input: Input) => void;
  isBusy: boolean;
  failure: string | undefined;
}

interface Aftermath<Result> {
  onDone?: (result: Result) => void;
  /** The caller shows the failure itself, as a sheet must, since it covers toasts. */
  isInForm?: boolean;
}

/** Something that a signed-in user asks of the server. A guest is sent to sign in, and comes back to where they were. */
export function useAction<Input = void, Result = unknown>(
  act: (account: Account, input: Input) => Promise<Result>,
  { onDone, isInForm }: Aftermath<Result> = {},
): Action<Input> {
  const account = useSession((session) => session.account);
  const explain = useWriteFailure();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (request: [Account, Input]) => act(...request),
    onSuccess: (result) => onDone?.(result),
    onError: (failure) => void (isInForm || toast(explain(failure), 'error')),
    // An input may be a password.
    gcTime: 0,
  });
  return {
    run: (input) => (account ? mutate([account, input]) : router.push('/sign-in')),
    isBusy: isPending,
    failure: error ? explain(error) : undefined,
  };
}

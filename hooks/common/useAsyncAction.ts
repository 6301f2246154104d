import { hashKey, useMutation } from '@tanstack/react-query';
import { useEffect, useId, useRef } from 'react';
import { queryClient } from '@/lib/common/queries';
import { toast } from '@/lib/common/toast';
import { errorText } from '@/stores/common/errorText';
import { shieldLastTap } from '@/stores/common/tapShield';
import { useTranslation } from './useTranslation';

export interface AsyncAction<Input = void, Result = unknown> {
  run: (input: Input) => void;
  isBusy: boolean;
  /** The input of the run that is under way, so that a switch can show its new position at once. */
  pendingInput: Input | undefined;
  /** What the last run returned. */
  result: Result | undefined;
  /** What the last run threw. */
  error: Error | null;
  /** The cause of that error, in the user's language. */
  errorText: string | undefined;
  /** Forgets the last run's result and error. */
  reset: () => void;
}

export interface ActionOptions<Input, Result> {
  /** Called even if the component has gone, as a deleted row has. */
  onDone?: (result: Result, input: Input) => void;
  /** For leaving a form, which must not happen if the user has left it already. */
  onDoneIfMounted?: () => void;
  /** The caller shows `errorText`, as a sheet must, since it covers toasts. Otherwise an error is a toast. */
  showsError?: boolean;
  /** For a switch, or the rows of a list: a run with a different input may start while one is under way. */
  canOverlap?: boolean;
  /** Actions with the same key count as one, so a form that is reopened cannot send what it is still sending. */
  key?: string;
}

/**
 * Work that a tap starts and that needs no account, such as signing in or picking a file. It runs once for a
 * double tap, and never fails silently. To change a user's data, take `useWrite`, which adds signing in.
 */
export function useAsyncAction<Input = void, Result = unknown>(
  action: (input: Input) => Result | Promise<Result>,
  { onDone, onDoneIfMounted, showsError, canOverlap, key }: ActionOptions<Input, Result> = {},
): AsyncAction<Input, Result> {
  const { t } = useTranslation();
  const ownKey = useId();
  const mutationKey = [key ?? ownKey];
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const { mutate, isPending, variables, data, error, reset } = useMutation({
    mutationKey,
    mutationFn: async (input: Input) => await action(input),
    onSuccess: (result, input) => onDone?.(result, input),
    onError(thrown) {
      // A form that was closed meanwhile cannot show its error.
      if (!showsError || !isMounted.current) toast(errorText(t, thrown), 'error');
    },
    // An input may be a password, so it is not kept once its form has gone.
    gcTime: 0,
  });

  function run(input: Input): void {
    shieldLastTap();
    // A second tap can come before the render that sets `isPending`, so this asks the cache.
    const running = queryClient.getMutationCache().findAll({ mutationKey, status: 'pending' }).at(-1);
    if (running && (!canOverlap || hashKey([running.state.variables]) === hashKey([input]))) return;
    mutate(input, { onSuccess: () => onDoneIfMounted?.() });
  }

  return {
    run,
    isBusy: isPending,
    pendingInput: isPending ? variables : undefined,
    result: data,
    error,
    errorText: error ? errorText(t, error) : undefined,
    reset() {
      if (!isPending) reset();
    },
  };
}

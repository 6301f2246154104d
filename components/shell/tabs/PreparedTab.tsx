import { QueryClientContext } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { WasOpenedContext } from '@/components/frame/wasOpened';
import { useHasFramePassed } from '@/hooks/common/useHasFramePassed';
import { cacheOnlyClient, queryClient } from '@/lib/common/queries';
import { HiddenWhileCovered } from '../HiddenWhileCovered';

/** A tab may be drawn before it is first opened. It then renders at low priority, and asks the server for nothing. */
export function PreparedTab({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [wasOpenAtFirst] = useState(isFocused);
  const isDrawn = useDeferredValue(true, isFocused) || isFocused;
  const wasOpened = useHasFramePassed(isFocused && !wasOpenAtFirst) || wasOpenAtFirst;
  return (
    <HiddenWhileCovered>
      <QueryClientContext value={wasOpened ? queryClient : cacheOnlyClient}>
        <WasOpenedContext value={wasOpened}>{isDrawn && children}</WasOpenedContext>
      </QueryClientContext>
    </HiddenWhileCovered>
  );
}

import { startTransition, Suspense, use, useEffect, useState, type ReactElement } from 'react';
import { useAccountScope } from '@/hooks/ledger/useAccountScope';
import { useSession } from '@/stores/user/session';
import { HoldingList } from '../ledger/list/HoldingList';
import { NewTradeEditor } from '../ledger/trade/NewTradeEditor';

/** By then the tabs have been drawn. */
const PRERENDER_AFTER_MS = 4000;

const NEVER = new Promise<null>(() => undefined);

function Suspend(): null {
  return use(NEVER);
}

function OnShown({ call }: { call: () => void }): null {
  useEffect(call, [call]);
  return null;
}

function MostUsedScreens(): ReactElement {
  return (
    <>
      <HoldingList scope={useAccountScope()} />
      <NewTradeEditor />
    </>
  );
}

/**
 * A browser compiles a screen's code and adds its styles at its first render, which slows the first tap by a fifth.
 * This renders the ledger and the trade form once in the background. The render suspends, so nothing of it is shown.
 */
export function Prerender(): ReactElement | null {
  const [isDue, setIsDue] = useState(false);
  const isSignedIn = useSession((session) => session.account !== null);
  useEffect(() => {
    if (!isSignedIn) return;
    const timer = setTimeout(() => startTransition(() => setIsDue(true)), PRERENDER_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isSignedIn]);
  return isDue ? (
    <Suspense fallback={<OnShown call={() => setIsDue(false)} />}>
      <MostUsedScreens />
      <Suspend />
    </Suspense>
  ) : null;
}

import { storedOnDevice } from '../common/storedOnDevice';
import { useSession } from '../user/session';

export const SEARCH_KINDS = ['funds', 'companies', 'managers', 'stocks', 'indices'] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

export interface SearchPick {
  kind: SearchKind;
  id: string;
  name: string;
}

const MAX_RECENT_PICKS = 10;

/** What was opened from the main search box, the latest first. */
export const useRecentPicks = storedOnDevice<{ picks: SearchPick[] }>('recentPicks', { picks: [] });

export function rememberPick({ kind, id, name }: SearchPick): void {
  const others = useRecentPicks.getState().picks.filter((pick) => pick.kind !== kind || pick.id !== id);
  useRecentPicks.setState({ picks: [{ kind, id, name }, ...others].slice(0, MAX_RECENT_PICKS) });
}

export function clearRecentPicks(): void {
  useRecentPicks.setState({ picks: [] });
}

// The next person on this device sees nothing of the last.
useSession.subscribe(({ account }, before) => {
  if (before.account && before.account.uid !== account?.uid) clearRecentPicks();
});

import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS } from '@/core/common/dates';
import { followPath, type Follow } from '@/core/user/follow';
import type { Benchmark } from '@/core/market/benchmark';
import { refOfKey, type PortfolioRef } from '@/core/portfolios/portfolio';
import type { Rebalance } from '@/core/portfolios/rebalance';
import { recordCurvesOf, type RecordCurves } from '@/core/portfolios/record/results';
import { benchmarkResource } from '@/lib/market/resources';
import {
  fetchEditable,
  fetchLog,
  fetchLogEntry,
  fetchPublished,
  type EditablePortfolio,
  type PublishedPortfolio,
} from '@/lib/portfolios/reads';
import { portfoliosQueryKey } from '@/stores/portfolios/portfolios';
import { confirmAccount, userQueryKey, useSession, type Account } from '@/stores/user/session';
import { useFundNames } from '../funds/useFundNames';
import { usePaged, type Paged } from '../common/usePaged';
import { usePrivateDoc } from '../common/usePrivateDoc';
import { allOf, loadedOf, useResource, type Loaded } from '../common/useResources';
import { useScreenData, useUndatedData, type ScreenData } from '../common/useScreenData';

export interface PortfolioView extends PublishedPortfolio, RecordCurves {
  benchmark: Benchmark | null;
  /** Latest first. */
  log: Paged<Rebalance<number>>;
  /** The entry that a notice opened. */
  openedEntry: Rebalance<number> | null;
  isMine: boolean;
  follow: Loaded<Follow<number> | null | undefined>;
  nameOf: (fundCode: string) => string;
}

const RECHECK_STEP_MS = 1000;

/** A private portfolio can be read only once its owner's sign-in is confirmed. */
async function readAs<Value>(viewer: Account | null, ref: PortfolioRef, read: () => Promise<Value>): Promise<Value> {
  if (viewer?.uid === ref.ownerId) await confirmAccount(viewer);
  return read();
}

/** Null if there is no such portfolio, or the viewer may not see it. */
export function useRecord(key: string | undefined): Loaded<PublishedPortfolio | null | undefined> {
  const account = useSession((session) => session.account);
  const ref = refOfKey(key ?? '');
  return loadedOf(
    useQuery({
      queryKey: portfoliosQueryKey(account?.uid, 'record', key ?? ''),
      queryFn: key === undefined ? skipToken : () => ref && readAs(account, ref, () => fetchPublished(ref)),
      staleTime: 0,
      // Polls until the server has added the newest log entry to the record.
      refetchInterval: ({ state }) =>
        !!state.data?.isBehind && Math.min(MINUTE_MS, state.dataUpdateCount * RECHECK_STEP_MS),
    }),
  );
}

export function usePortfolio(key: string, openedSeq: number | undefined): ScreenData<PortfolioView | null> {
  const account = useSession((session) => session.account);
  const ref = refOfKey(key);
  const isMine = !!ref && account?.uid === ref.ownerId;
  const { data: published, ...state } = useRecord(key);
  const record = published?.record;
  const log = usePaged(
    portfoliosQueryKey(account?.uid, 'log', key),
    ref && ((after) => readAs(account, ref, () => fetchLog(ref, after))),
  );
  const opened = useQuery({
    queryKey: portfoliosQueryKey(account?.uid, 'entry', key, String(openedSeq)),
    queryFn: ref && openedSeq ? () => fetchLogEntry(ref, openedSeq) : skipToken,
  });

  const curves = useMemo(() => record && recordCurvesOf(record), [record]);
  const benchmark = useResource(benchmarkResource).data ?? null;
  const follow = usePrivateDoc<Follow<number>>(ref && !isMine ? (uid) => followPath(uid, 'portfolio', key) : null);
  const listedNameOf = useFundNames(!!published?.isBehind);
  const nameOf = (fundCode: string): string => record?.fundNames[fundCode] ?? listedNameOf(fundCode);

  const view: PortfolioView | undefined =
    published && curves && log.data && !opened.isLoading
      ? { ...published, ...curves, benchmark, log: log.data, openedEntry: opened.data ?? null, isMine, follow, nameOf }
      : undefined;
  return useScreenData(published === null ? { ...state, data: null } : { ...allOf(state, log), data: view }, {
    asOf: record?.valuedOn,
    ...(record?.isFrozen ? { sets: [], dailyDate: null } : { dailyDate: record?.marketDate ?? undefined }),
  });
}

/** What an editor starts from, never an old copy of it. Null unless it is the user's own. */
export function useOwnPortfolio(key: string): ScreenData<EditablePortfolio | null> {
  const account = useSession((session) => session.account);
  const ref = refOfKey(key);
  const query = useQuery({
    queryKey: userQueryKey(account?.uid, `editing/${key}`),
    queryFn: () => (ref && account?.uid === ref.ownerId ? readAs(account, ref, () => fetchEditable(ref)) : null),
    // Read once, so that a refetch never resets the form while the user is typing.
    staleTime: 'static',
    gcTime: 0,
  });
  return { ...useUndatedData(loadedOf(query)), refresh: async () => void (await query.refetch()) };
}

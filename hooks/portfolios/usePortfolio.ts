import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS } from '@/core/common/dates';
import { followPath, type Follow } from '@/core/user/follow';
import type { Benchmark } from '@/core/market/benchmark';
import type { Curve } from '@/core/market/growth';
import { unpackCurve } from '@/core/market/packedCurve';
import { portfolioPath, refOfKey, type Portfolio } from '@/core/portfolios/portfolio';
import type { Rebalance } from '@/core/portfolios/rebalance';
import { stateAfter, type PortfolioRecord } from '@/core/portfolios/record/record';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { benchmarkResource } from '@/lib/market/resources';
import { fetchLog, fetchRecord } from '@/lib/portfolios/reads';
import { portfoliosQueryKey } from '@/stores/portfolios/portfolios';
import { confirmAccount, userQueryKey, useSession } from '@/stores/user/session';
import { useFundNames } from '../funds/useFundNames';
import { usePaged, type Paged } from '../common/usePaged';
import { usePrivateDoc } from '../common/usePrivateDoc';
import { allOf, loadedOf, useResource, type Loaded } from '../common/useResources';
import { useScreenData, useUndatedData, type ScreenData } from '../common/useScreenData';

export interface PortfolioView {
  record: PortfolioRecord;
  curve: Curve;
  benchmark: Benchmark | null;
  /** Latest first. */
  log: Paged<Rebalance<number>>;
  isMine: boolean;
  follow: Loaded<Follow<number> | null | undefined>;
  nameOf: (fundCode: string) => string;
}

const RECHECK_STEP_MS = 1000;

export function usePortfolio(key: string): ScreenData<PortfolioView | null> {
  const account = useSession((session) => session.account);
  const ref = refOfKey(key);
  const owner = account?.uid === ref?.ownerId ? account : null;

  const log = usePaged(
    portfoliosQueryKey(account?.uid, 'log', key),
    ref && ((after) => Promise.resolve(owner && confirmAccount(owner)).then(() => fetchLog(ref, after))),
  );
  const latest = log.data?.docs.at(0);
  const isBehind = (record: PortfolioRecord | null | undefined): boolean => !!record && record.seq < (latest?.seq ?? 0);
  const stored = useQuery({
    queryKey: portfoliosQueryKey(account?.uid, 'record', key),
    queryFn: () => Promise.resolve(owner && confirmAccount(owner)).then(() => ref && fetchRecord(ref)),
    staleTime: 0,
    // Polls until the server has added the newest log entry to the record.
    refetchInterval: ({ state }) =>
      isBehind(state.data) && Math.min(MINUTE_MS, state.dataUpdateCount * RECHECK_STEP_MS),
  });
  const record = stored.data;

  const packed = record?.curve;
  const curve = useMemo(() => packed && unpackCurve(packed), [packed]);
  const benchmark = useResource(benchmarkResource).data ?? null;
  const follow = usePrivateDoc<Follow<number>>(ref && !owner ? (uid) => followPath(uid, 'portfolio', key) : null);
  const listedNameOf = useFundNames(isBehind(record));

  const view: PortfolioView | undefined =
    record && curve && log.data
      ? {
          record: latest && isBehind(record) ? { ...record, ...stateAfter(latest) } : record,
          curve,
          benchmark,
          log: log.data,
          isMine: !!owner,
          follow,
          nameOf: (fundCode) => record.fundNames[fundCode] ?? listedNameOf(fundCode),
        }
      : undefined;
  return useScreenData(
    record === null ? { ...loadedOf(stored), data: null } : { ...allOf(loadedOf(stored), log), data: view },
    {
      asOf: record?.valuedOn,
      ...(record?.isFrozen ? { sets: [], dailyDate: null } : { dailyDate: record?.marketDate ?? undefined }),
    },
  );
}

/** The document that an editor starts from, never an old copy of it. Null unless it is the user's own. */
export function useOwnPortfolio(key: string): ScreenData<Portfolio<number> | null> {
  const account = useSession((session) => session.account);
  const ref = refOfKey(key);
  const query = useQuery({
    queryKey: userQueryKey(account?.uid, `editing/${key}`),
    async queryFn() {
      if (!ref || account?.uid !== ref.ownerId) return null;
      await confirmAccount(account);
      return fetchDoc<Portfolio<number>>(portfolioPath(ref));
    },
    // Read once, so that a refetch never resets the form while the user is typing.
    staleTime: 'static',
    gcTime: 0,
  });
  return { ...useUndatedData(loadedOf(query)), refresh: async () => void (await query.refetch()) };
}

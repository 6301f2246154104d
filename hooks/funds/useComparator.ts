import { useMemo, useState } from 'react';
import { STOCK_PICKING_TYPES } from '@/core/funds/scores/scores';
import type { Benchmark, Comparator } from '@/core/market/benchmark';
import { peerAverageResource } from '@/lib/funds/research';
import { benchmarkResource, indexBenchmarkResource } from '@/lib/market/resources';
import type { Resource } from '@/lib/market/resource';
import { useResource } from '../common/useResources';
import { useTranslation } from '../common/useTranslation';
import type { FundDetail } from './useFundDetail';

export type ComparatorKind = 'benchmark' | 'peers' | 'index';

export interface ComparatorChoice {
  kind: ComparatorKind;
  kinds: ComparatorKind[];
  /** Null while it loads, and if it is not available. */
  comparator: Comparator | null;
  isLoading: boolean;
  /** The fund's own benchmark, and the other index that was picked. */
  benchmark: Benchmark | null;
  index: Benchmark | null;
  choose: (kind: Exclude<ComparatorKind, 'index'>) => void;
  chooseIndex: (code: string) => void;
}

/** The market's benchmark has a document of its own, which the device keeps for longest. */
function ownBenchmarkResource({ fund, profile }: FundDetail): Resource<Benchmark | null> | null {
  if (profile?.indexCode && profile.indexCode === profile.benchmarkCode)
    return indexBenchmarkResource(profile.indexCode);
  return STOCK_PICKING_TYPES.includes(fund.type) ? benchmarkResource : null;
}

/** What a fund is compared with: its benchmark, or else its peers, until the user picks something else. */
export function useComparator(detail: FundDetail): ComparatorChoice {
  const { t } = useTranslation();
  const { profile } = detail;
  const [chosenKind, choose] = useState<ComparatorKind>();
  const [indexCode, setIndexCode] = useState<string>();

  const benchmark = useResource(ownBenchmarkResource(detail));
  const hasBenchmark = !!benchmark.data || benchmark.isLoading || benchmark.hasFailed;
  const kind = chosenKind ?? (hasBenchmark ? 'benchmark' : 'peers');
  const index = useResource(indexCode ? indexBenchmarkResource(indexCode) : null);
  const average = useResource(profile && kind === 'peers' ? peerAverageResource(profile) : null);
  const peers = useMemo(() => average.data && { name: t('fund.peerAverage'), growth: average.data }, [t, average.data]);

  const { data, isLoading } = { benchmark, index, peers: { ...average, data: peers } }[kind];
  return {
    kind,
    kinds: hasBenchmark ? ['benchmark', 'peers', 'index'] : ['peers', 'index'],
    comparator: data ?? null,
    isLoading,
    benchmark: benchmark.data ?? null,
    index: index.data ?? null,
    choose,
    chooseIndex(code) {
      setIndexCode(code);
      choose('index');
    },
  };
}

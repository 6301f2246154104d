import { benchmarkResource } from '@/lib/market/resources';
import { useResource } from '../common/useResources';

/** The name of the index that the gauges measure. */
export function useBenchmarkName(): string | undefined {
  return useResource(benchmarkResource).data?.name;
}

import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { marketCache } from '@/lib/common/device/deviceStorage';
import { CACHE_RANK } from '@/lib/market/cache';
import { useIsOnline } from './useIsOnline';
import type { Paged } from './usePaged';
import type { Loaded } from './useResources';

const MAX_KEPT_ROWS = 100;

/** What the device had stored under this name when the screen opened. */
export function useDeviceCopy<Value>(name: string | null): Loaded<Value | undefined> {
  const { data, isLoading } = useQuery({
    queryKey: ['deviceCopy', name],
    queryFn: name ? async () => (await marketCache.read(name)) ?? [] : skipToken,
    gcTime: 0,
  });
  return { data: data?.[0] as Value | undefined, isLoading, hasFailed: false };
}

function useStoreOnDevice(name: string | null, value: unknown): void {
  useEffect(() => {
    if (name && value !== undefined) void marketCache.write(name, CACHE_RANK.lists, [value]);
  }, [name, value]);
}

/** Stores the server's answer, and gives the stored one while there is none. A user's data needs their uid in `name`. */
export function useOfflineDoc<Doc>(name: string | null, loaded: Loaded<Doc | undefined>): Loaded<Doc | undefined> {
  const copy = useDeviceCopy<Doc>(name);
  useStoreOnDevice(name, loaded.data);
  if (loaded.data !== undefined) return loaded;
  return { ...loaded, data: copy.data, isLoading: loaded.isLoading || copy.isLoading };
}

/** The same for a paged list that is newest first. Offline, it goes on into the older rows that were read before. */
export function useOfflineList<Row extends { id: string }>(
  name: string | null,
  { data: paged, isLoading, hasFailed }: Loaded<Paged<Row> | undefined>,
  timeField: keyof Row,
): Loaded<Paged<Row> | undefined> {
  const copy = useDeviceCopy<Row[]>(name);
  const isOnline = useIsOnline();
  const [fetched, hasMore = false] = [paged?.docs, paged?.hasMore];
  const withOlder = useMemo(() => {
    const last = fetched?.at(-1);
    if (!fetched || !last || !hasMore) return fetched;
    const ids = new Set(fetched.map(({ id }) => id));
    return [...fetched, ...(copy.data ?? []).filter((row) => row[timeField] <= last[timeField] && !ids.has(row.id))];
  }, [fetched, hasMore, copy.data, timeField]);
  const kept = useMemo(() => withOlder?.slice(0, MAX_KEPT_ROWS), [withOlder]);
  useStoreOnDevice(copy.isLoading ? null : name, kept);

  const docs = (isOnline && !hasFailed ? fetched : withOlder) ?? copy.data;
  return {
    data: docs && { docs, hasMore, loadMore: () => paged?.loadMore() },
    isLoading: isLoading || copy.isLoading,
    hasFailed,
  };
}

import { queryOptions, useQuery } from '@tanstack/react-query';
import { createElement, useEffect, type ComponentType } from 'react';
import { queryClient } from '@/lib/common/queries';
import type * as Parts from './parts';

const PRELOAD_AFTER_MS = 1500;

// A query tries again when the connection returns, where React.lazy would fail for good.
const partsQuery = queryOptions({
  queryKey: ['code'],
  queryFn: () => import('./parts'),
  staleTime: Infinity,
  gcTime: Infinity,
});

function onDemand<Props extends object>(pick: (parts: typeof Parts) => ComponentType<Props>): ComponentType<Props> {
  return function OnDemand(props) {
    const { data } = useQuery(partsQuery);
    return data && createElement(pick(data), props);
  };
}

export const ImageViewer = onDemand((parts) => parts.ImageViewer);
export const FundPicker = onDemand((parts) => parts.FundPicker);
export const ManagerPicker = onDemand((parts) => parts.ManagerPicker);
export const ShareSheet = onDemand((parts) => parts.ShareSheet);
export const Sheet = onDemand((parts) => parts.Sheet);

/** Fetches the parts once the first screen is up, so that they are there if the connection then goes. */
export function Preload(): null {
  useEffect(() => {
    const timer = setTimeout(() => void queryClient.prefetchQuery(partsQuery), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}

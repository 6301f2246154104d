import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Fetched, Resource } from '@/lib/market/resource';

export interface LoadState {
  /** Something has neither arrived nor failed yet. */
  isLoading: boolean;
  /** The server could not be read. Whatever is shown is then the device's last copy. */
  hasFailed: boolean;
}

export interface Loaded<Data> extends LoadState {
  data: Data;
}

export function allOf(...states: LoadState[]): LoadState {
  return { isLoading: states.some((state) => state.isLoading), hasFailed: states.some((state) => state.hasFailed) };
}

export function loadedOf<Data>({ data, isLoading, isError }: UseQueryResult<Data>): Loaded<Data | undefined> {
  return { data, isLoading, hasFailed: isError };
}

function combine<Value>(results: UseQueryResult<Fetched<Value>>[]): Loaded<(Fetched<Value> | undefined)[]> {
  const states = results.map((result) => ({ isLoading: result.isPending, hasFailed: result.isError }));
  return { ...allOf(...states), data: results.map((result) => result.data) };
}

/** Each resource's value, undefined until it is at hand. The array stays the same while the values do. */
export function useResources<Value>(resources: Resource<Value>[]): Loaded<(Value | undefined)[]> {
  const { data: fetched, ...state } = useQueries({ queries: resources, combine: combine<Value> });
  return { ...state, data: useMemo(() => fetched.map((each) => each?.value), [fetched]) };
}

export function useResource<Value>(resource: Resource<Value> | null): Loaded<Value | undefined> {
  const { data, ...state } = useResources(resource ? [resource] : []);
  return { ...state, data: data[0] };
}

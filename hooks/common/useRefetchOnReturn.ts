import type { QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { queryClient } from '@/lib/common/queries';

/** For a list whose items may change while one of them is open on top of it. */
export function useRefetchOnReturn(queryKey: QueryKey): void {
  const navigation = useNavigation();
  const refetch = useEffectEvent(() => void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }));
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation]);
}

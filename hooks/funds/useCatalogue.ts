import { useEffect } from 'react';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { fundIndexOf } from '@/core/funds/search/fundIndex';
import { NO_SYLLABLES, type Syllables } from '@/core/funds/search/syllables';
import { catalogueResource, syllablesResource } from '@/lib/funds/catalogue';
import { useHasFramePassed } from '../common/useHasFramePassed';
import { useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

/** Its data is null while the market has no funds. */
export function useCatalogue(): ScreenData<Catalogue | null> {
  const { data, ...state } = useResource(catalogueResource);
  return useScreenData(
    { ...state, data: data && (data.code.length === 0 ? null : data) },
    { sets: ['nav', 'research'], dailyDate: data?.marketDate },
  );
}

/** Indexes the device's catalogue once a search box is touched, so that the first key does not wait for that. */
export function usePreparedSearch(isTouched: boolean): void {
  const isDue = useHasFramePassed(isTouched);
  useEffect(() => {
    if (isDue) void catalogueResource.restore().then((stored) => stored && fundIndexOf(stored.value));
  }, [isDue]);
}

export function useSyllables(): Syllables {
  return useResource(syllablesResource).data ?? NO_SYLLABLES;
}

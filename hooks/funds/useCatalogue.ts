import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { NO_SYLLABLES, type Syllables } from '@/core/funds/search/syllables';
import { catalogueResource, syllablesResource } from '@/lib/funds/catalogue';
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

export function useSyllables(): Syllables {
  return useResource(syllablesResource).data ?? NO_SYLLABLES;
}

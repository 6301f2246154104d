import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { catalogueResource } from '@/lib/market/resources';
import { useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

/** Its data is null while the market has no funds. */
export function useCatalogue(): ScreenData<Catalogue | null> {
  const { data, ...state } = useResource(catalogueResource);
  return useScreenData(
    { ...state, data: data && (data.funds.code.length === 0 ? null : data.funds) },
    { sets: ['nav', 'research'], dailyDate: data?.marketDate },
  );
}

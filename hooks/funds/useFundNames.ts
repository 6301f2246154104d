import { catalogueResource } from '@/lib/funds/catalogue';
import { useResource } from '../common/useResources';

/** Gives a fund's name, or its code until the catalogue is at hand. The catalogue loads only if it is needed. */
export function useFundNames(isNeeded: boolean): (fundCode: string) => string {
  const catalogue = useResource(isNeeded ? catalogueResource : null).data;
  return (fundCode) => catalogue?.name[catalogue.code.indexOf(fundCode)] ?? fundCode;
}

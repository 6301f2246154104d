import type { IsoDate } from '@/core/common/dates';
import { isSilent } from '@/core/market/status';
import { calendarResource, statusResource } from '@/lib/market/resources';
import { useResource } from '../common/useResources';

/** Tells from the date of a fund's last NAV whether it is silent. */
export function useIsSilent(): (navDate: IsoDate | null) => boolean {
  const marketDate = useResource(statusResource).data?.sets.nav?.latestDate;
  const calendar = useResource(calendarResource).data;
  return (navDate) => !!marketDate && !!calendar && isSilent(navDate, calendar, marketDate);
}

import { latestDate } from '@/core/common/dates';
import type { Institution, InstitutionSummary } from '@/core/funds/stocks/institution';
import { institutionResource, institutionsResource } from '@/lib/funds/research';
import { useResource } from '../common/useResources';
import { useScreenData, type ScreenData, type ShownData } from '../common/useScreenData';

const FILINGS: ShownData = { sets: ['filings', 'institutions'], dailyDate: null };

export function useInstitutions(): ScreenData<InstitutionSummary[] | null> {
  const loaded = useResource(institutionsResource);
  return useScreenData(loaded, { ...FILINGS, asOf: latestDate(loaded.data?.map((each) => each.reportDate) ?? []) });
}

export function useInstitution(id: string): ScreenData<Institution | null> {
  const loaded = useResource(institutionResource(id));
  return useScreenData(loaded, { ...FILINGS, asOf: loaded.data?.reportDate });
}

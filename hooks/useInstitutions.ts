import { latestDate } from '@/core/dates';
import type { Institution, InstitutionSummary } from '@/core/research/institution';
import { institutionResource, institutionsResource } from '@/lib/market/research';
import { useResource } from './useResources';
import { useScreenData, type ScreenData, type Subject } from './useScreenData';

const FILINGS: Subject = { sets: ['filings', 'institutions'], dailyDate: null };

export function useInstitutions(): ScreenData<InstitutionSummary[] | null> {
  const loaded = useResource(institutionsResource);
  return useScreenData(loaded, { ...FILINGS, asOf: latestDate(loaded.data?.map((each) => each.reportDate) ?? []) });
}

export function useInstitution(id: string): ScreenData<Institution | null> {
  const loaded = useResource(institutionResource(id));
  return useScreenData(loaded, { ...FILINGS, asOf: loaded.data?.reportDate });
}

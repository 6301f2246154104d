import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS } from '@/core/common/dates';
import { cardOf, type EvidenceCard, type EvidenceSources } from '@/core/community/evidence/card';
import { fundCodesOfEvidence, managedFundCodeOf, type Evidence } from '@/core/community/evidence/evidence';
import { sincePosted, type SincePosted } from '@/core/community/evidence/sincePosted';
import { communityPaths } from '@/core/community/paths';
import type { Post } from '@/core/community/post';
import { fetchIfVisible } from '@/lib/common/firebase/visibleDocs';
import { indexResource } from '@/lib/market/gauges';
import { fundResource } from '@/lib/market/resources';
import { allOf, useResource, type Loaded } from '../common/useResources';
import { useUndatedData, type ScreenData } from '../common/useScreenData';
import { useFundMarkets } from '../market/useFundMarkets';
import { useStoredRecord } from './useRecords';

const RECHECK_STEP_MS = 1000;

/** Undefined while they load, and null if a fund or the portfolio no longer exists. */
function useEvidenceSources(evidence: Evidence): Loaded<EvidenceSources | null | undefined> {
  const markets = useFundMarkets(fundCodesOfEvidence(evidence));
  const index = useResource(evidence.kind === 'dca' && evidence.indexCode ? indexResource(evidence.indexCode) : null);
  const record = useStoredRecord(
    evidence.kind === 'portfolio' ? { ownerId: evidence.ownerId, id: evidence.portfolioId } : null,
  );
  const managedCode = managedFundCodeOf(evidence);
  const profile = useResource(managedCode ? fundResource(managedCode) : null);
  const { isLoading, hasFailed } = allOf(markets, index, record, profile);
  const data = useMemo(() => {
    const wanted = fundCodesOfEvidence(evidence).map((code) => markets.data.get(code));
    const found = wanted.filter((market) => market !== undefined);
    const lacksIndex = evidence.kind === 'dca' && evidence.indexCode !== null && !index.data;
    const lacksProfile = managedCode !== null && !profile.data;
    if (found.length < wanted.length || lacksIndex || lacksProfile || (evidence.kind === 'portfolio' && !record.data))
      return isLoading || hasFailed ? undefined : null;
    return { markets: found, profile: profile.data, pePercentiles: index.data?.curves.pePct, record: record.data };
  }, [evidence, managedCode, markets.data, profile.data, index.data, record.data, isLoading, hasFailed]);
  return { isLoading, hasFailed, data };
}

/** The card that the server will make, worked out on the device for the composer. */
export function useCardPreview(evidence: Evidence): ScreenData<EvidenceCard | null> {
  const { data: sources, ...state } = useEvidenceSources(evidence);
  return useUndatedData({ ...state, data: useMemo(() => sources && cardOf(evidence, sources), [evidence, sources]) });
}

/** The server adds a card a moment after its post, so this asks again until it is there. Null if it could not be made. */
export function usePostCard({ id, card }: Post<number>): EvidenceCard | null | undefined {
  const isPending = (post: Post<number> | null | undefined): boolean => post !== null && post?.card === undefined;
  const { data: reread } = useQuery({
    queryKey: ['card', id],
    queryFn: card === undefined ? () => fetchIfVisible<Post<number>>(communityPaths.post(id)) : skipToken,
    refetchInterval: ({ state }) =>
      isPending(state.data) && Math.min(MINUTE_MS, state.dataUpdateCount * RECHECK_STEP_MS),
  });
  return card === undefined ? reread && reread.card : card;
}

/** Null until there is a NAV after the post. `names` are those of the evidence's funds. */
export function useSincePosted(
  evidence: Evidence,
  postedAtMs: number,
): ScreenData<(SincePosted & { names: string[] }) | null> {
  const { data: sources, ...state } = useEvidenceSources(evidence);
  const data = useMemo(() => {
    if (!sources) return sources;
    const since = sincePosted(evidence, sources, postedAtMs);
    return since && { ...since, names: sources.markets.map(({ fund }) => fund.name) };
  }, [evidence, sources, postedAtMs]);
  return useUndatedData({ ...state, data });
}

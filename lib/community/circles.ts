import { fundCodeOfCircle, newFundCircle, type Circle, type Topics } from '@/core/community/circle';
import { communityPaths, ID_PATTERN } from '@/core/community/paths';
import { communityQueries } from '@/core/community/queries';
import { MINUTE_MS } from '@/core/common/dates';
import type { FundDoc } from '@/core/funds/fundDocs';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { fetchDoc } from '../common/firebase/firebase';
import { CACHE_RANK } from '../market/cache';
import { oneDoc } from '../market/oneDoc';
import { defineResource, type Resource } from '../market/resource';
import { fetchPage } from '../common/firebase/pages';

const FRESH_MS = 10 * MINUTE_MS;
const POPULAR_SHOWN = 12;

export const topicsResource = oneDoc(
  communityPaths.topics,
  CACHE_RANK.essential,
  FRESH_MS,
  ({ topics }: Topics) => topics,
);

export const popularCirclesResource = defineResource<Circle[], [Circle[]]>({
  name: 'circles',
  rank: CACHE_RANK.essential,
  freshMs: FRESH_MS,
  async fetch() {
    const popular = bindQuery(communityQueries.popularCircles, { isClosed: false });
    return [(await fetchPage<Circle>(popular, null, POPULAR_SHOWN)).docs];
  },
  decode: ([circles]) => circles,
});

async function fetchCircle(id: string): Promise<Circle | null> {
  const [stored, fundCode] = [await fetchDoc<Circle>(communityPaths.circle(id)), fundCodeOfCircle(id)];
  const fund = stored || !fundCode ? null : await fetchDoc<FundDoc>(paths.fund(fundCode));
  return fund ? newFundCircle(fund) : stored;
}

export function circleResource(id: string): Resource<Circle | null> {
  return defineResource<Circle | null, [Circle | null]>({
    name: communityPaths.circle(id),
    rank: CACHE_RANK.browsed,
    freshMs: FRESH_MS,
    fetch: async () => [ID_PATTERN.test(id) ? await fetchCircle(id) : null],
    decode: ([circle]) => circle,
  });
}

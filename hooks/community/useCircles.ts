import { fundCircleId, newFundCircle, type Circle, type Topic } from '@/core/community/circle';
import { circleResource, popularCirclesResource, topicsResource } from '@/lib/community/circles';
import { MEMBERSHIPS } from '@/stores/community/circles';
import { useFundSearch } from '../funds/useFundSearch';
import { useOwnList } from '../common/useOwnList';
import { allOf, useResource, useResources, type Loaded } from '../common/useResources';
import { useUndatedData, type ScreenData } from '../common/useScreenData';
import { useListSearch, type SearchOptions } from '../common/useListSearch';

/** The directory has no counts, so a circle known only from there has none. */
export type ListedCircle = Topic & Partial<Circle>;

export interface CircleLists {
  joined: Circle[];
  joinedCount: number;
  others: ListedCircle[];
}

const NO_TOPICS: Topic[] = [];
const TOPIC_LISTING: SearchOptions<Topic> = { textsOf: ({ name, about }) => [name, about], weightOf: () => 0 };
const FUND_MATCHES_SHOWN = 50;
const MAX_JOINED_OFFERED = 10;

export function useTopics(): Loaded<Topic[] | undefined> {
  const { data, ...state } = useResource(topicsResource);
  return { ...state, data: data === null ? NO_TOPICS : data };
}

/** Each joined circle is a read, so only the latest few are loaded until the user asks for all. */
export function useCircleLists(maxJoined: number): ScreenData<CircleLists> {
  const ids = useOwnList(MEMBERSHIPS);
  const joined = useResources(ids.data?.slice(0, maxJoined).map(circleResource) ?? []);
  const popular = useResource(popularCirclesResource);
  const topics = useTopics();

  const isListed = (id: string): boolean => !!popular.data?.some((circle) => circle.id === id);
  const all = popular.data && [...popular.data, ...(topics.data ?? []).filter(({ id }) => !isListed(id))];
  const data = all &&
    ids.data && {
      joined: joined.data.flatMap((circle) => circle ?? []),
      joinedCount: ids.data.length,
      others: all.filter(({ id, isClosed }) => !isClosed && !ids.data?.includes(id)),
    };
  return useUndatedData({ ...allOf(ids, joined, popular, topics), data });
}

/** The open circles to offer for a new post: this fund's, then the user's own, and then the others. */
export function usePostableCircles(fundCode?: string): ScreenData<ListedCircle[]> {
  const { data: lists, ...source } = useCircleLists(MAX_JOINED_OFFERED);
  const ofFund = useResource(fundCode ? circleResource(fundCircleId(fundCode)) : null);
  const others = lists && [...lists.joined, ...lists.others].filter(({ id }) => id !== ofFund.data?.id);
  const { isLoading } = allOf(source, ofFund);
  const all = others && !isLoading ? [...(ofFund.data ? [ofFund.data] : []), ...others] : undefined;
  return { ...source, isLoading, data: all?.filter(({ isClosed }) => !isClosed) };
}

/** Topics first, and then the circle of every fund that matches. */
export function useCircleSearch(text: string): ScreenData<ListedCircle[]> {
  const [directory, funds] = [useTopics(), useFundSearch(text)];
  const topics = useListSearch(directory.data, TOPIC_LISTING, text);
  const matches = funds.data;
  const ofFunds = (matches?.rows.slice(0, FUND_MATCHES_SHOWN).map(matches.fundAt) ?? []).map((fund): Topic => {
    const { memberCount, postCount, ...uncounted } = newFundCircle(fund);
    return uncounted;
  });
  const data = topics ? [...topics.filter(({ isClosed }) => !isClosed), ...ofFunds] : undefined;
  return useUndatedData({ ...allOf(directory, funds), data: data?.length === 0 && funds.isLoading ? undefined : data });
}

/** Offline, a circle that was only ever seen in the list is still known. */
export function useCircle(id: string): ScreenData<Circle | null> {
  const circle = useResource(circleResource(id));
  const popular = useResource(circle.hasFailed ? popularCirclesResource : null).data;
  return useUndatedData({
    ...circle,
    data: circle.data === undefined ? popular?.find((each) => each.id === id) : circle.data,
  });
}

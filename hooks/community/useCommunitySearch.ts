import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@/core/common/dates';
import { PAGE_SIZE } from '@/core/common/documents/queryShape';
import type { Post } from '@/core/community/post';
import { searchKeyOf } from '@/core/community/text';
import type { Course } from '@/core/learning/course';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import type { User } from '@/core/user/user';
import { searchCourses, searchPeople, searchPosts } from '@/lib/community/search';
import { searchRecords } from '@/lib/portfolios/reads';
import { rememberPeople } from '@/stores/community/people';
import { allOf, loadedOf, type Loaded } from '../common/useResources';
import { useUndatedData, type ScreenData } from '../common/useScreenData';
import { useBlockedIds } from './useBlocks';
import { useCircleSearch, type ListedCircle } from './useCircles';

export interface SearchResults {
  people: User<number>[];
  circles: ListedCircle[];
  portfolios: PortfolioRecord[];
  courses: Course<number>[];
  posts: Post<number>[];
}

export const SEARCH_SCOPES = ['all', 'people', 'circles', 'portfolios', 'courses', 'posts'] as const;

export type SearchScope = (typeof SEARCH_SCOPES)[number];

/** Of each kind, when all kinds are searched. */
export const FIRST_MATCHES_SHOWN = 3;

/** Each search costs reads, so it waits for a pause in the typing. */
const TYPING_PAUSE_MS = 300;

function useServerSearch<Doc>(
  subject: string,
  search: (searchKey: string, size: number) => Promise<Doc[]>,
  text: string,
  size: number,
): Loaded<Doc[] | undefined> {
  const [searchKey, setSearchKey] = useState('');
  const typedKey = size === 0 ? '' : searchKeyOf(text);
  useEffect(() => {
    const timer = setTimeout(() => setSearchKey(typedKey), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typedKey]);
  const query = useQuery({
    queryKey: ['search', subject, searchKey, size],
    queryFn: searchKey && typedKey ? () => search(searchKey, size) : skipToken,
    staleTime: MINUTE_MS,
    placeholderData: keepPreviousData,
  });
  if (typedKey === '') return { data: [], isLoading: false, hasFailed: false };
  return { ...loadedOf(query), isLoading: query.isFetching || searchKey !== typedKey };
}

export function usePeopleSearch(text: string, size: number): Loaded<User<number>[] | undefined> {
  return useServerSearch('people', (key) => searchPeople(key, size).then(rememberPeople), text, size);
}

export function useCommunitySearch(text: string, scope: SearchScope): ScreenData<SearchResults> {
  const sizeOf = (kind: SearchScope): number =>
    scope === 'all' ? FIRST_MATCHES_SHOWN : scope === kind ? PAGE_SIZE : 0;
  const blockedIds = useBlockedIds();
  const people = usePeopleSearch(text, sizeOf('people'));
  const circles = useCircleSearch(text);
  const portfolios = useServerSearch('portfolios', searchRecords, text, sizeOf('portfolios'));
  const courses = useServerSearch('courses', searchCourses, text, sizeOf('courses'));
  const posts = useServerSearch('posts', searchPosts, text, sizeOf('posts'));

  const state = allOf(people, circles, portfolios, courses, posts);
  const found: SearchResults = {
    people: people.data?.filter(({ id }) => !blockedIds.includes(id)) ?? [],
    circles: circles.data?.slice(0, sizeOf('circles')) ?? [],
    portfolios: portfolios.data?.filter(({ ownerId }) => !blockedIds.includes(ownerId)) ?? [],
    courses: courses.data ?? [],
    posts: posts.data?.filter(({ authorId }) => !blockedIds.includes(authorId)) ?? [],
  };
  const isUnknown = (state.isLoading || state.hasFailed) && Object.values(found).flat().length === 0;
  return useUndatedData({ ...state, data: isUnknown ? undefined : found });
}

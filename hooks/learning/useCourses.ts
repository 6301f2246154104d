import { skipToken, useQuery } from '@tanstack/react-query';
import { coursePath, progressPath, type Course } from '@/core/learning/course';
import { entitlementPath, type Entitlement, type PurchaseState } from '@/core/learning/purchase';
import { learningQueries } from '@/core/learning/queries';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { fetchPage, type Cursor, type Page } from '@/lib/common/firebase/pages';
import { surroundings } from '@/lib/surroundings';
import type { OwnList } from '@/stores/common/ownLists';
import { confirmAccount, userQueryKey, useSession, type Account } from '@/stores/user/session';
import { useOwnList } from '../common/useOwnList';
import { usePaged, type Paged } from '../common/usePaged';
import { allOf, loadedOf, type Loaded } from '../common/useResources';
import { useRefetchOnReturn } from '../common/useRefetchOnReturn';
import { useUndatedData, type ScreenData } from '../common/useScreenData';
import { usePublishedDoc, useWatchedDoc } from '../common/useWatchedDoc';

export interface MyCourse {
  course: Course<number>;
  purchase: PurchaseState | null;
}

export const DONE_LESSONS: OwnList = { pathOf: progressPath, field: 'doneIds' };

/** With an entitlement for each, a page still fits a screen's budget of reads. */
const COURSE_PAGE_SIZE = 10;

export function useDoneIds(): string[] {
  return useOwnList(DONE_LESSONS).data ?? [];
}

async function fetchEntitlements(account: Account, productId: string[]): Promise<Entitlement[]> {
  await confirmAccount(account);
  return (
    await fetchPage<Entitlement>(bindQuery(learningQueries.entitlementsTo, { productId }, paths.user(account.uid)))
  ).docs;
}

async function fetchCatalogue(account: Account | null, after: Cursor): Promise<Page<MyCourse>> {
  const { docs, next } = await fetchPage<Course<number>>(
    bindQuery(learningQueries.catalogue, { isPublished: true }),
    after,
    COURSE_PAGE_SIZE,
  );
  const productIds = docs.flatMap(({ productId }) => productId ?? []);
  const entitlements = account && productIds.length > 0 ? await fetchEntitlements(account, productIds) : [];
  const purchaseOf = (course: Course<number>): PurchaseState | null =>
    entitlements.find(({ productId }) => productId === course.productId)?.state ?? null;
  return { docs: docs.map((course) => ({ course, purchase: purchaseOf(course) })), next };
}

export function useCourseCatalogue(): ScreenData<Paged<MyCourse>> {
  const account = useSession((session) => session.account);
  const queryKey = userQueryKey(account?.uid, 'courses');
  useRefetchOnReturn(queryKey);
  return useUndatedData(usePaged(queryKey, (after) => fetchCatalogue(account, after)));
}

/** A listener follows the purchase, so a refund locks an open lesson at once. */
export function useCourse(id: string): ScreenData<MyCourse | null> {
  const uid = useSession((session) => session.account?.uid);
  const found = usePublishedDoc<Course<number>>(coursePath(id));
  const course = found.data;
  const path = uid && course?.isPaid && course.productId ? entitlementPath(uid, course.productId) : null;
  const entitlement = useWatchedDoc<Entitlement>(path);
  const isKnown = path === null || entitlement.data !== undefined;
  const data = isKnown ? course && { course, purchase: entitlement.data?.state ?? null } : undefined;
  return useUndatedData({ ...allOf(found, entitlement), data });
}

/** Null when the store does not sell it. */
export function usePrice(productId: string): Loaded<string | null | undefined> {
  const { billing } = surroundings;
  return loadedOf(
    useQuery({ queryKey: ['price', productId], queryFn: billing ? () => billing.priceOf(productId) : skipToken }),
  );
}

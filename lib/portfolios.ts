import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  type CollectionReference,
  type FieldValue,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase/firestore/lite';
import { paths } from '@/core/paths';
import type { BacktestRequest } from '@/core/portfolio/backtest';
import { draftOf, PORTFOLIO_PAGE_SIZE, type Portfolio } from '@/core/portfolio/portfolio';
import { firebase } from './firebase';
import { overNetwork } from './network';

export type PageCursor = QueryDocumentSnapshot | null;

export interface PortfolioPage {
  portfolios: Portfolio<number>[];
  /** Null after the last page. */
  next: PageCursor;
}

function portfoliosOf(uid: string): CollectionReference {
  return collection(firebase().db, paths.portfolios(uid));
}

/** Saving one id twice leaves one draft, so a retry is safe. */
export function saveDraft(
  naming: Pick<Portfolio<never>, 'id' | 'ownerId' | 'name'>,
  request: BacktestRequest,
): Promise<void> {
  const draft: Portfolio<FieldValue> = draftOf(naming, request, serverTimestamp());
  return overNetwork(() => setDoc(doc(portfoliosOf(draft.ownerId), draft.id), draft));
}

export function deleteDraft(uid: string, id: string): Promise<void> {
  return overNetwork(() => deleteDoc(doc(portfoliosOf(uid), id)));
}

export async function fetchPortfolios(uid: string, after: PageCursor): Promise<PortfolioPage> {
  const newestFirst = query(portfoliosOf(uid), orderBy('createdAt', 'desc'), limit(PORTFOLIO_PAGE_SIZE));
  const { docs } = await overNetwork(() => getDocs(after ? query(newestFirst, startAfter(after)) : newestFirst));
  const portfolios = docs.map((snapshot) => {
    const portfolio = snapshot.data() as Portfolio<Timestamp>;
    return { ...portfolio, createdAt: portfolio.createdAt.toMillis() };
  });
  return { portfolios, next: docs[PORTFOLIO_PAGE_SIZE - 1] ?? null };
}

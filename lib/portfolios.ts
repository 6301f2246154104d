import {
  collection,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  type CollectionReference,
  type FieldValue,
} from 'firebase/firestore/lite';
import { paths } from '@/core/paths';
import type { BacktestRequest } from '@/core/portfolio/backtest';
import { draftOf, type Portfolio } from '@/core/portfolio/portfolio';
import { portfolioQueries } from '@/core/portfolio/queries';
import { ask } from '@/core/queryShape';
import { firebase } from './firebase';
import { overNetwork } from './network';
import { fetchPage, type Cursor, type Page } from './pages';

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

export function fetchPortfolios(uid: string, after: Cursor): Promise<Page<Portfolio<number>>> {
  return fetchPage(ask(portfolioQueries.mine, {}, paths.user(uid)), after);
}

import { doc, serverTimestamp, setDoc, updateDoc, type FieldValue } from 'firebase/firestore/lite';
import type { BacktestRequest } from '@/core/portfolios/backtest/backtest';
import { draftOf, portfolioPath, type Portfolio, type PortfolioRef } from '@/core/portfolios/portfolio';
import { firebase } from '../common/firebase/firebase';
import { overNetwork } from '../common/network';

/** Saving one id twice leaves one draft, so a retry is safe. */
export function saveDraft(
  identity: Pick<Portfolio<never>, 'id' | 'ownerId' | 'name'>,
  request: BacktestRequest,
): Promise<void> {
  const draft: Portfolio<FieldValue> = draftOf(identity, request, serverTimestamp());
  return overNetwork(() => setDoc(doc(firebase().db, portfolioPath(draft)), draft));
}

export type DraftEdit = Pick<Portfolio<never>, 'name' | 'target' | 'backtest'>;

export function editDraft(draft: PortfolioRef, edit: DraftEdit): Promise<void> {
  return overNetwork(() => updateDoc(doc(firebase().db, portfolioPath(draft)), edit));
}

import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { isIsoDate } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { cardOf, type EvidenceCard, type EvidenceSources } from '@/core/community/evidence/card';
import { fundCodesOfEvidence, managedFundCodeOf, type Evidence } from '@/core/community/evidence/evidence';
import { communityPaths } from '@/core/community/paths';
import type { Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import type { IndexHistory } from '@/core/market/gauges/valuation';
import { unpackCurve, type PackedCurve } from '@/core/market/packedCurve';
import type { MarketStatus } from '@/core/market/status';
import type { PortfolioRef } from '@/core/portfolios/portfolio';
import { recordPath, withNewerFields, type PortfolioRecord } from '@/core/portfolios/record/record';
import { readDoc } from '../common/documents';
import { changeEach, queryOf } from '../common/queries';
import { openMarket } from '../common/storedMarket';

async function readSources(db: Firestore, evidence: Evidence): Promise<EvidenceSources> {
  if (evidence.kind === 'portfolio') {
    const stored = await readDoc<PortfolioRecord>(db, recordPath({ ...evidence, id: evidence.portfolioId }));
    return { markets: [], record: stored && withNewerFields(stored) };
  }
  const { fund, fundMarket } = await openMarket(db);
  const markets = await Promise.all(fundCodesOfEvidence(evidence).map((code) => fundMarket(code)));
  const indexCode = evidence.kind === 'dca' ? evidence.indexCode : null;
  const index = indexCode ? await readDoc<IndexHistory<PackedCurve>>(db, paths.index(indexCode)) : undefined;
  const managedCode = managedFundCodeOf(evidence);
  return {
    markets: markets.filter((each) => each !== null),
    profile: managedCode ? await fund(managedCode) : null,
    pePercentiles: index && unpackCurve(index.curves.pePct),
  };
}

async function computeCard(db: Firestore, evidence: Evidence): Promise<EvidenceCard | null> {
  // The rules check a date's form, but not that there is such a day.
  if ('from' in evidence && ![evidence.from, evidence.to].every(isIsoDate)) return null;
  const card = cardOf(evidence, await readSources(db, evidence));
  return card && { ...card, feedLabel: (await readDoc<MarketStatus>(db, paths.status))?.label ?? null };
}

/** Works out a new post's card. A card that is already there is never replaced, so it shows what was true when posted. */
export async function addCard(db: Firestore, { id, evidence }: Pick<Post<never>, 'id' | 'evidence'>): Promise<void> {
  if (!evidence) return;
  const card = await computeCard(db, evidence);
  await db.runTransaction(async (transaction) => {
    const post = await transaction.get(db.doc(communityPaths.post(id)));
    if (post.get('evidence') && post.get('card') === undefined) transaction.update(post.ref, { card });
  });
}

/** Hiding a portfolio hides its name on cards too, and restoring it brings that back. */
export function retitlePortfolioCards(db: Firestore, { ownerId, id }: PortfolioRef, title: string): Promise<void> {
  const posts = queryOf(db, bindQuery(communityQueries.postsOfPortfolios, { 'evidence.ownerId': ownerId }));
  return changeEach(posts, (batch, post) => {
    if (post.get('evidence.portfolioId') === id && post.get('card')) batch.update(post.ref, { 'card.title': title });
  });
}

/** A deleted account's portfolios leave every post that carried them. */
export function removePortfolioCards(db: Firestore, ownerId: string): Promise<void> {
  const posts = queryOf(db, bindQuery(communityQueries.postsOfPortfolios, { 'evidence.ownerId': ownerId }));
  return changeEach(posts, (batch, { ref }) => batch.update(ref, { evidence: null, card: FieldValue.delete() }));
}

import { Timestamp } from 'firebase-admin/firestore';
import { readDoc } from '@/backend/common/documents';
import { noticeIdOf, notifyFollowers } from '@/backend/portfolios/followers';
import { epochDay, HOUR_MS, plusMonths, shanghaiDate, shanghaiMidnightMs, type IsoDate } from '@/core/common/dates';
import type { FundSummary } from '@/core/funds/catalogue/catalogue';
import { E2 } from '@/core/common/money';
import { noticePath } from '@/core/user/notices/notice';
import type { Mix } from '@/core/portfolios/mix';
import { draftOf, NO_DESCRIPTION, portfolioPath, targetOf } from '@/core/portfolios/portfolio';
import { catalogueIn } from '../funds/catalogue';
import { randomFor } from '../sample/random';
import type { Seeding } from '../seed';
import { uidOf } from '../user/seed';
import { followOf, published, type Step } from './documents';
import { runPortfolioJobs } from './jobs';
import { SAMPLE_PORTFOLIOS, type SamplePortfolio, type SampleStep } from './samples';

const FOLLOWED_MONTHS_AGO = 9;

function mixAt([, percents]: SampleStep, funds: readonly FundSummary[]): Mix {
  return Object.entries(percents).flatMap(([type, percent]) => {
    const fund = funds.find((each) => each.type === type && each.return3y);
    return fund ? { fundCode: fund.code, weight: percent * E2 } : [];
  });
}

async function seedPortfolio(
  { db, auth, clock }: Seeding,
  sample: SamplePortfolio,
  funds: readonly FundSummary[],
): Promise<void> {
  const naming = { id: sample.id, name: sample.name, ownerId: await uidOf(auth, sample.owner) };
  const mixes = sample.steps.map((step) => mixAt(step, funds));
  // Another feed may lack an old enough fund of some type.
  const lacksFunds = sample.steps.some(([, percents], index) => Object.keys(percents).length > mixes[index].length);
  if (lacksFunds || (await readDoc(db, portfolioPath(naming)))) return;

  const random = randomFor(`portfolio ${sample.id}`);
  const dateOf = (monthsAgo: number): IsoDate => plusMonths(shanghaiDate(clock()), -monthsAgo);
  const instantOf = (monthsAgo: number): Timestamp => {
    const day = epochDay(dateOf(monthsAgo)) + Math.round(random.between(-12, 12));
    return Timestamp.fromMillis(shanghaiMidnightMs(day) + Math.round(random.between(9, 22) * HOUR_MS));
  };
  const steps = sample.steps.map(([ago, , note], index): Step<Timestamp> => [
    instantOf(ago),
    targetOf(mixes[index]),
    note,
  ]);
  const [[age]] = sample.steps;
  const draft = draftOf(
    naming,
    { mix: mixes[0], from: dateOf(age + 36), to: dateOf(age + 1), rebalance: 'yearly' },
    steps[0][0],
  );
  const { portfolio, log, docs } = published(
    { ...draft, description: sample.description ?? NO_DESCRIPTION },
    steps,
    !sample.isPrivate,
  );

  const followerIds = await Promise.all(sample.followers.map((login) => uidOf(auth, login)));
  const follows = followerIds.map((uid) => followOf(uid, naming, instantOf(FOLLOWED_MONTHS_AGO)));
  const batch = db.batch();
  for (const [path, doc] of [...Object.entries(docs), ...follows]) batch.set(db.doc(path), doc);
  await batch.commit();
  const latest = log[log.length - 1];
  await notifyFollowers(db, portfolio, latest);
  for (const uid of followerIds) await db.doc(noticePath(uid, noticeIdOf(naming, latest))).update({ at: latest.at });
}

export async function seedPortfolios(seeding: Seeding): Promise<void> {
  const funds = await catalogueIn(seeding.db);
  for (const sample of SAMPLE_PORTFOLIOS) await seedPortfolio(seeding, sample, funds);
  await runPortfolioJobs(seeding);
}

import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { countFollowers, countLikes, countMembers, countPosts, countReplies } from '@/backend/community/counts';
import { changeWords, saveCircle } from '@/backend/community/directories';
import { addCard } from '@/backend/community/evidence';
import { markPlannerReply } from '@/backend/community/replies';
import { countReports } from '@/backend/community/reviews';
import { readDoc } from '@/backend/common/documents';
import { newUser } from '@/backend/user/ensureUser';
import { newFundCircle, type Topic } from '@/core/community/circle';
import type { Evidence } from '@/core/community/evidence/evidence';
import type { Application } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { newPostDocs, type PostContent } from '@/core/community/post';
import { newReply, type Reply } from '@/core/community/reply';
import { newReport } from '@/core/community/report';
import { packTag } from '@/core/community/tags';
import { dayPlusMonths, HOUR_MS, isoDate, shanghaiDay } from '@/core/common/dates';
import { followPath, type Follow } from '@/core/user/follow';
import type { Fund } from '@/core/funds/fund';
import { paths } from '@/core/common/documents/paths';
import { keysOf } from '@/core/common/collections/records';
import { TEST_LOGINS } from '../user/logins';
import type { Seeding } from '../seed';
import { uidOf } from '../user/seed';
import {
  BLOCKED_WORDS,
  SAMPLE_MEMBERS,
  PLANNER_BIOS,
  PLANNER_CREDENTIALS,
  POSTS,
  TOPICS,
  type SamplePost,
  type SampleUser,
} from './content';
import { samplePhoto } from './pictures';

type IdOf = (user: SampleUser) => string;

const hoursAgo = (hours: number): Timestamp => Timestamp.fromMillis(Math.round(Date.now() - hours * HOUR_MS));

async function addPeople(db: Firestore, idOf: IdOf): Promise<void> {
  const members = keysOf(SAMPLE_MEMBERS);
  for (const id of members)
    await db.doc(paths.user(id)).set({ ...newUser(id, null), ...SAMPLE_MEMBERS[id], createdAt: hoursAgo(5000) });
  for (const planner of keysOf(PLANNER_BIOS)) {
    const targetId = idOf(planner);
    const credential = { text: PLANNER_CREDENTIALS[planner], checkedAt: hoursAgo(2000) };
    await db.doc(paths.user(targetId)).update({ bio: PLANNER_BIOS[planner], credential, createdAt: hoursAgo(50_000) });
    for (const userId of [...members, idOf('investor')]) {
      const follow: Follow<Timestamp> = { userId, targetType: 'user', targetId, createdAt: hoursAgo(100) };
      await db.doc(followPath(userId, 'user', targetId)).set(follow);
      await db.doc(communityPaths.following(userId)).set({ followedIds: keysOf(PLANNER_BIOS).map(idOf) });
    }
    await countFollowers(db, targetId);
  }
  const application: Application<Timestamp> = {
    userId: 'sample-lao',
    statement: '注册会计师，持有基金从业资格，退休前在银行理财部门工作十八年。',
    state: 'pending',
    reason: '',
    createdAt: hoursAgo(26),
  };
  await db.doc(communityPaths.application(application.userId)).set(application);
}

/** Five years of the fund: by itself for a DCA plan, and beside a bond fund for a backtest. */
function sampleEvidence(kind: SamplePost['evidence'], [fund, ...others]: Fund[]): Evidence | null {
  const today = shanghaiDay(Date.now());
  const [from, to] = [-61, -1].map((months) => isoDate(dayPlusMonths(today, months)));
  const bondFund = others.find(({ type, inception }) => type === 'bond' && !!inception && inception < from);
  if (!kind || !bondFund) return null;
  return kind === 'dca'
    ? { kind, fundCode: fund.code, indexCode: null, amountFen: 100_000, every: 'monthly', from, to }
    : { kind, mix: `${fund.code}:60,${bondFund.code}:40`, rebalance: 'yearly', from, to };
}

type Attached = Pick<PostContent, 'tags' | 'evidence'>;

async function addPost(
  db: Firestore,
  idOf: IdOf,
  sample: SamplePost,
  circle: Topic,
  attached: Attached,
): Promise<void> {
  const { id, title = '', text, pictures = 0, likedBy = [], replies = [], reports = [] } = sample;
  const [path, later] = [communityPaths.post(id), hoursAgo(sample.hoursAgo / 2)];
  const words = {
    id,
    circleId: circle.id,
    circleName: circle.name,
    authorId: idOf(sample.by),
    title,
    text,
    ...attached,
  };
  const photos = await Promise.all(Array.from({ length: pictures }, (_, index) => samplePhoto(`${id} ${index}`)));
  const docs = newPostDocs(words, photos, hoursAgo(sample.hoursAgo));
  docs[path] = { ...docs[path], pinned: !!sample.isPinned, isFeatured: !!sample.isFeatured };
  for (const who of likedBy) docs[communityPaths.like(idOf(who), id)] = { postId: id, at: later };
  for (const [who, details] of reports)
    docs[communityPaths.report(idOf(who), path)] = newReport(idOf(who), path, details, later);
  const written: Reply<Timestamp>[] = [];
  for (const [index, [who, answer, answersIndex = -1]] of replies.entries()) {
    const content = { id: `r${index}`, postId: id, authorId: idOf(who), text: answer };
    written.push(newReply(content, hoursAgo(sample.hoursAgo / (index + 1.5)), written[answersIndex]));
    docs[communityPaths.reply(id, content.id)] = written[index];
  }

  await Promise.all(Object.entries(docs).map(([docPath, doc]) => db.doc(docPath).set(doc)));
  for (const reply of written) await markPlannerReply(db, id, reply.id);
  await addCard(db, words);
  await countLikes(db, id);
  await Promise.all([countReplies(db, id), countPosts(db, words)]);
  if (reports.length > 0) await countReports(db, path);
}

export async function seedCommunity({ db, auth }: Seeding): Promise<void> {
  if (await readDoc(db, communityPaths.topics)) return;
  const uids = new Map<SampleUser, string>();
  for (const name of keysOf(TEST_LOGINS)) uids.set(name, await uidOf(auth, TEST_LOGINS[name]));
  const idOf: IdOf = (user) => uids.get(user) ?? user;

  await addPeople(db, idOf);
  for (const topic of TOPICS) await saveCircle(db, idOf('moderator'), topic);
  for (const word of BLOCKED_WORDS) await changeWords(db, idOf('moderator'), { action: 'blockWord', word });

  const firstFunds = (await db.collection('funds').limit(60).get()).docs.map((doc) => doc.data() as Fund);
  const funds = firstFunds.slice(0, 1);
  const circles = [...TOPICS, ...funds.map(newFundCircle)];
  const tags = funds.flatMap(({ code, name, managers }) => [
    packTag({ kind: 'fund', id: code, name }),
    ...managers.slice(0, 1).map((manager) => packTag({ kind: 'manager', ...manager })),
  ]);
  for (const sample of POSTS) {
    const circle = sample.topic ? circles.find(({ id }) => id === sample.topic) : circles.at(TOPICS.length);
    const attached = { tags: sample.isTagged ? tags : [], evidence: sampleEvidence(sample.evidence, firstFunds) };
    if (circle) await addPost(db, idOf, sample, circle, attached);
  }

  for (const [index, who] of [...keysOf(SAMPLE_MEMBERS), 'planner' as const, 'investor' as const].entries()) {
    const circleIds = circles.slice(0, who === 'investor' ? 2 : index + 1).map(({ id }) => id);
    await db.doc(communityPaths.memberships(idOf(who))).set({ circleIds });
  }
  await Promise.all(circles.map(({ id }) => countMembers(db, id)));
}

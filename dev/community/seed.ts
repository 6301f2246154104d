import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { countFollowers, countLikes, countMembers, countPosts, countReplies } from '@/backend/community/counts';
import { changeWords, saveCircle } from '@/backend/community/directories';
import { countReports } from '@/backend/community/reviews';
import { readDoc } from '@/backend/common/documents';
import { newUser } from '@/backend/user/ensureUser';
import { newFundCircle, type Topic } from '@/core/community/circle';
import type { Application } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { newPostDocs, VISIBLE, type Reply } from '@/core/community/post';
import { newReport } from '@/core/community/report';
import { packTag } from '@/core/community/tags';
import { HOUR_MS } from '@/core/common/dates';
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
    await db.doc(paths.user(targetId)).update({ bio: PLANNER_BIOS[planner], createdAt: hoursAgo(50_000) });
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

async function addPost(db: Firestore, idOf: IdOf, sample: SamplePost, circle: Topic, tags: string[]): Promise<void> {
  const { id, text, pictures = 0, likedBy = [], replies = [], reports = [] } = sample;
  const [path, later] = [communityPaths.post(id), hoursAgo(sample.hoursAgo / 2)];
  const words = { id, circleId: circle.id, circleName: circle.name, authorId: idOf(sample.by), text, tags };
  const photos = await Promise.all(Array.from({ length: pictures }, (_, index) => samplePhoto(`${id} ${index}`)));
  const docs = newPostDocs(words, photos, hoursAgo(sample.hoursAgo));
  docs[path] = { ...docs[path], pinned: !!sample.isPinned };
  for (const who of likedBy) docs[communityPaths.like(idOf(who), id)] = { postId: id, at: later };
  for (const [who, details] of reports)
    docs[communityPaths.report(idOf(who), path)] = newReport(idOf(who), path, details, later);
  replies.forEach(([who, answer], index) => {
    const createdAt = hoursAgo(sample.hoursAgo / (index + 1.5));
    const reply: Reply<Timestamp> = {
      id: `r${index}`,
      postId: id,
      authorId: idOf(who),
      text: answer,
      ...VISIBLE,
      createdAt,
    };
    docs[communityPaths.reply(id, reply.id)] = reply;
  });

  await Promise.all(Object.entries(docs).map(([docPath, doc]) => db.doc(docPath).set(doc)));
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

  const funds = (await db.collection('funds').limit(1).get()).docs.map((doc) => doc.data() as Fund);
  const circles = [...TOPICS, ...funds.map(newFundCircle)];
  const tags = funds.flatMap(({ code, name, managers }) => [
    packTag({ kind: 'fund', id: code, name }),
    ...managers.slice(0, 1).map((manager) => packTag({ kind: 'manager', ...manager })),
  ]);
  for (const sample of POSTS) {
    const circle = sample.topic ? circles.find(({ id }) => id === sample.topic) : circles.at(TOPICS.length);
    if (circle) await addPost(db, idOf, sample, circle, sample.isTagged ? tags : []);
  }

  for (const [index, who] of [...keysOf(SAMPLE_MEMBERS), 'planner' as const, 'investor' as const].entries()) {
    const circleIds = circles.slice(0, who === 'investor' ? 2 : index + 1).map(({ id }) => id);
    await db.doc(communityPaths.memberships(idOf(who))).set({ circleIds });
  }
  await Promise.all(circles.map(({ id }) => countMembers(db, id)));
}

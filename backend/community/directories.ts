import type { Firestore } from 'firebase-admin/firestore';
import { fundCodeOfCircle, MAX_TOPICS, newCircle, type Topic, type Topics } from '@/core/community/circle';
import type { CommandOf } from '@/core/community/moderation';
import { communityPaths } from '@/core/community/paths';
import { searchKeyOf } from '@/core/community/text';
import { blockedWordsOf, isTooLong, type BlockedWords } from '@/core/community/words';
import { callError } from '../common/calls';
import { logAction } from './log';
import { requireUnchanged } from './requireUnchanged';

export function saveCircle(db: Firestore, moderatorId: string, circle: Topic, seenCircle?: Topic): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const refs = [communityPaths.circle(circle.id), communityPaths.topics].map((path) => db.doc(path));
    const [stored, directory] = await transaction.getAll(...refs);
    if (stored.exists)
      for (const field of ['name', 'about', 'isClosed'] as const)
        requireUnchanged(seenCircle?.[field], stored.get(field));
    if (fundCodeOfCircle(circle.id) === null) {
      const others = (directory.data() as Topics | undefined)?.topics.filter(({ id }) => id !== circle.id) ?? [];
      if (others.length >= MAX_TOPICS) throw callError('tooManyTopics', `There are at most ${MAX_TOPICS} topics.`);
      if (others.some(({ name }) => searchKeyOf(name) === searchKeyOf(circle.name)))
        throw callError('nameTaken', 'Another circle has that name.');
      transaction.set(directory.ref, { topics: [circle, ...others] } satisfies Topics);
    }
    transaction.set(stored.ref, { ...newCircle(circle), ...stored.data(), ...circle });
    logAction(db, transaction, { action: 'saveCircle', moderatorId, detail: circle.name });
  });
}

export function changeWords(db: Firestore, moderatorId: string, { action, word }: CommandOf<'word'>): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(db.doc(communityPaths.blockedWords));
    const others = (stored.data() as BlockedWords | undefined)?.words.filter((each) => each !== word) ?? [];
    const words = action === 'blockWord' ? [word, ...others] : others;
    const blocked = blockedWordsOf(words);
    if (isTooLong(blocked)) throw callError('tooManyWords', 'The list of words is full.');
    if (words.length > 0) transaction.set(stored.ref, blocked);
    else transaction.delete(stored.ref);
    logAction(db, transaction, { action, moderatorId, detail: word });
  });
}

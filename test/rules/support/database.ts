import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, setLogLevel, Timestamp, writeBatch } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { assembleRules } from '@/backend/access/rules';
import { quotaPath } from '@/core/community/quota';
import { firstQuotaStep } from './access';

const HOUR_MS = 3_600_000;

const USERS = {
  owner: {},
  other: {},
  banned: { bannedUntil: Timestamp.fromMillis(Date.now() + HOUR_MS) },
  pardoned: { bannedUntil: Timestamp.fromMillis(Date.now() - HOUR_MS) },
  deleted: { deleted: true },
  moderator: { role: 'moderator' },
  demoted: {},
};

/** This worker's database under the real rules, reset to the users above before each test. */
export function rulesDatabase() {
  let environment;
  const clients = {};
  const projectId = `demo-rules-${process.env.VITEST_POOL_ID}`;
  const server = getFirestore(initializeApp({ projectId }, projectId));
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(server, host, Number(port), { mockUserToken: 'owner' });
  /** Writes documents by path, past the rules. Null deletes one. */
  const seedAll = (docs) => {
    const batch = writeBatch(server);
    for (const [path, data] of Object.entries(docs)) {
      if (data) batch.set(doc(server, path), data);
      else batch.delete(doc(server, path));
    }
    return batch.commit();
  };
  const seed = (path, data) => seedAll({ [path]: data });

  beforeAll(async () => {
    setLogLevel('silent');
    // Compiling the rules takes a second, and a worker runs its files in turn, so they share one project.
    const firestore = globalThis.hasLoadedRules ? {} : { rules: assembleRules('backend/rules') };
    environment = await initializeTestEnvironment({ projectId, firestore });
    globalThis.hasLoadedRules = true;
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    const usual = { role: 'investor', avatarUrl: null, bannedUntil: null, deleted: false };
    const users = Object.entries(USERS).map(([id, user]) => [
      `users/${id}`,
      { id, displayName: id, ...usual, ...user },
    ]);
    await seedAll(Object.fromEntries(users));
  });
  afterAll(() => Promise.all([environment.cleanup(), deleteApp(server.app)]));

  /** The database as somebody sees it. The demoted moderator still carries the old token. */
  const as = (who) => {
    const role = ['moderator', 'demoted'].includes(who) ? 'moderator' : 'investor';
    return (clients[who] ??= (
      who === 'guest' ? environment.unauthenticatedContext() : environment.authenticatedContext(who, { role })
    ).firestore());
  };
  /** Merges these documents in as that user's first write of that kind. The first one spends the quota. */
  const writeWithQuota = async (who, kind, docs) => {
    await seed(quotaPath(who, kind), null);
    const batch = writeBatch(as(who));
    for (const [path, data] of Object.entries({ ...docs, ...firstQuotaStep(who, kind, Object.keys(docs)[0]) }))
      batch.set(doc(as(who), path), data, { merge: true });
    return batch.commit();
  };
  return { as, seed, seedAll, writeWithQuota };
}

export const STRANGERS = ['guest', 'other', 'moderator'];

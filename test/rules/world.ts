import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, Timestamp } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';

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

/** A database of its own under the real rules, reset to the users above before each test. */
export function rulesWorld(name) {
  let environment;
  const seed = (path, data) =>
    environment.withSecurityRulesDisabled((server) => setDoc(doc(server.firestore(), path), data));

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${name}`,
      firestore: { rules: readFileSync('backend/firestore.rules', 'utf8') },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    const usual = { role: 'investor', avatarUrl: null, bannedUntil: null, deleted: false };
    await Promise.all(
      Object.entries(USERS).map(([id, user]) => seed(`users/${id}`, { id, displayName: id, ...usual, ...user })),
    );
  });
  afterAll(() => environment.cleanup());

  /** The database as somebody sees it. The demoted moderator still carries the old token. */
  const as = (who) => {
    const role = ['moderator', 'demoted'].includes(who) ? 'moderator' : 'investor';
    return (
      who === 'guest' ? environment.unauthenticatedContext() : environment.authenticatedContext(who, { role })
    ).firestore();
  };
  return { as, seed };
}

export const STRANGERS = ['guest', 'other', 'moderator'];

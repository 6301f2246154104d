import { randomUUID } from 'node:crypto';
import { FirebaseError } from 'firebase/app';
import { updatePassword, type User } from 'firebase/auth';
import { doc, getDoc, setDoc, updateDoc } from 'firebase/firestore/lite';
import { messageOf } from '@/backend/common/errors';
import { FUNCTIONS_REGION, paths } from '@/core/common/documents/paths';
import { MODERATE } from '@/core/community/moderation';
import { entitlementPath } from '@/core/learning/purchase';
import { RECOUNT_LEDGER } from '@/core/ledger/sync/flush';
import { MAX_PER_FLUSH } from '@/core/ledger/sync/merge';
import { collectionPaths } from '@/core/ledger/sync/stored';
import { MIN_PASSWORD_LENGTH } from '@/core/user/loginEntry';
import { errorKindOf, type ErrorKind } from '@/lib/common/errors';
import { fetchRevTotal } from '@/lib/ledger/remoteStore';
import { probeEach, type Check } from './check';
import { createProfile, newDevice, type Client } from './client';

/** How our own code answers a guest who sends nothing. */
const OWN_ANSWERS = ['functions/unauthenticated', 'functions/invalid-argument'];

export function callablesCheck(guest: Client, projectId: string, names: readonly string[]): Check {
  function errorOf(name: string, error: unknown): string | null {
    const code = error instanceof FirebaseError ? error.code : '';
    if (OWN_ANSWERS.includes(code)) return null;
    if (code === 'functions/not-found') return `${name} is not deployed.`;
    if (code !== 'functions/permission-denied') return `${name} failed: ${messageOf(error)}`;
    const flags = `--member allUsers --region ${FUNCTIONS_REGION} --project ${projectId}`;
    return `${name} is private: gcloud functions add-invoker-policy-binding ${name} ${flags}`;
  }
  return {
    name: `All ${names.length} callable functions answer the app`,
    fix: `Run firebase deploy --project ${projectId}. That does not mend a private function, so run the command beside it.`,
    run: () =>
      probeEach(names, (name) =>
        guest.call({ name }, null).then(
          () => null,
          (error: unknown) => errorOf(name, error),
        ),
      ),
  };
}

export function profileCheck(member: Client, user: User): Check {
  return {
    name: 'The new account gets its profile and its role',
    fix: "Read ensureUser's log. The functions' service account needs the roles Cloud Datastore User and Firebase Authentication Admin.",
    async run() {
      await createProfile(member);
      if ((await user.getIdTokenResult(true)).claims.role !== 'investor') throw new Error('Its token has no role.');
    },
  };
}

export function syncCheck(member: Client, { uid }: User, projectId: string): Check {
  return {
    name: `${MAX_PER_FLUSH} trades sync to a second device`,
    fix: `Run firebase deploy --project ${projectId} from the same release as the app.`,
    async run() {
      const [phone, tablet] = [newDevice(member, uid), newDevice(member, uid)];
      await phone.addTrades(MAX_PER_FLUSH);
      await phone.sync();
      await member.call(RECOUNT_LEDGER, { collection: 'trades' });
      await tablet.sync();
      for (const count of [await tablet.countTrades(), await fetchRevTotal(member.db, uid)])
        if (count !== MAX_PER_FLUSH) throw new Error(`The cloud has ${count} of them.`);
    },
  };
}

async function errorUnlessRejected(
  kind: ErrorKind,
  action: string,
  attempt: () => Promise<unknown>,
): Promise<string | null> {
  try {
    await attempt();
    return `This was allowed: ${action}.`;
  } catch (error) {
    return errorKindOf(error) === kind ? null : `This could not be tried: ${action}. ${messageOf(error)}`;
  }
}

/** Each attempt touches only the throwaway account, so it does no harm if the rules do let it through. */
export function denialsCheck(member: Client, guest: Client, { uid }: User, projectId: string): Check {
  const attempts: Record<string, () => Promise<unknown>> = {
    'a guest reads a ledger': () => getDoc(doc(guest.db, collectionPaths.counter(uid, 'trades'))),
    'a guest renames a user': () => updateDoc(doc(guest.db, paths.user(uid)), { displayName: 'Renamed' }),
    'a user gives themselves a role': () => updateDoc(doc(member.db, paths.user(uid)), { role: 'planner' }),
    'a user unlocks a course': () =>
      setDoc(doc(member.db, entitlementPath(uid, 'smoke')), { productId: 'smoke', state: 'active' }),
    'an investor moderates': () => member.call({ name: MODERATE.name }, { action: 'unban', userId: uid }),
  };
  return {
    name: 'Guests and users are denied what they must be',
    fix: `Run firebase deploy --only firestore --project ${projectId} at once. A database made in test mode is open to everyone.`,
    run: () => probeEach(Object.entries(attempts), (attempt) => errorUnlessRejected('denied', ...attempt)),
  };
}

/** The page that a reset e-mail opens is Firebase's own, so only the project's policy can hold it to the app's rule. */
export function passwordPolicyCheck(user: User): Check {
  const short = `Aa1!${randomUUID()}`.slice(0, MIN_PASSWORD_LENGTH - 1);
  return {
    name: `A password needs ${MIN_PASSWORD_LENGTH} characters`,
    fix: `In the Firebase console, under Authentication → Settings → Password policy, require a minimum length of ${MIN_PASSWORD_LENGTH}.`,
    async run() {
      const error = await errorUnlessRejected('weakPassword', 'a shorter password', () => updatePassword(user, short));
      if (error) throw new Error(error);
    },
  };
}

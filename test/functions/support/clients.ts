import { randomUUID } from 'node:crypto';
import { deleteApp as deleteAdminApp, initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { onTestFinished } from 'vitest';
import { newUser } from '@/backend/user/ensureUser';
import { paths } from '@/core/common/documents/paths';
import { ENSURE_USER } from '@/core/user/user';
import { portsFrom } from '@/dev/emulators/portPlan';
import { openClient } from '@/dev/smoke/client';

if (!process.env.FIRESTORE_EMULATOR_HOST)
  throw new Error('Run these tests with "npm run test:functions", which starts the emulators.');

const ports = portsFrom(Number(process.env.RINGWOOD_APP_PORT));

/** The server's side. The functions serve the run's own project, and any other id is an empty database. */
export function serverApp(projectId = process.env.GCLOUD_PROJECT) {
  const app = initializeAdminApp({ projectId }, randomUUID());
  onTestFinished(() => deleteAdminApp(app));
  return app;
}

export function serverOf(projectId) {
  const app = serverApp(projectId);
  return { db: getAdminFirestore(app), auth: getAdminAuth(app), clock: Date.now };
}

export function guestClient() {
  const client = openClient({ projectId: process.env.GCLOUD_PROJECT, apiKey: 'local', ports }, onTestFinished);
  return { ...client, ensureUser: (request) => client.call({ name: ENSURE_USER }, request) };
}

export async function signedUpClient() {
  const client = guestClient();
  const { user } = await createUserWithEmailAndPassword(client.auth, `${randomUUID()}@example.com`, randomUUID());
  return { ...client, user };
}

/** A signed-in user with their document and their role's claim. */
export async function member(fields = {}) {
  const [client, { db, auth }] = [await signedUpClient(), serverOf()];
  const user = { ...newUser(client.user.uid, 'Member'), ...fields };
  await db.doc(paths.user(user.id)).set(user);
  await auth.setCustomUserClaims(user.id, { role: user.role });
  await client.user.getIdToken(true);
  return { ...client, uid: user.id };
}

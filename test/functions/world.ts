import { randomUUID } from 'node:crypto';
import { deleteApp as deleteAdminApp, initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { onTestFinished } from 'vitest';
import { FUNCTIONS_REGION } from '@/core/paths';
import { ENSURE_USER } from '@/core/user';
import { portsFrom } from '@/dev/portPlan';
import { LOOPBACK } from '@/dev/ports';

if (!process.env.FIRESTORE_EMULATOR_HOST)
  throw new Error('Run these tests with "npm run test:functions", which starts the emulators.');

const ports = portsFrom(Number(process.env.RINGWOOD_APP_PORT));
setLogLevel('silent');

/** The server's side. The functions serve the run's own project, and any other id is an empty database. */
export function serverApp(projectId = process.env.GCLOUD_PROJECT) {
  const app = initializeAdminApp({ projectId }, randomUUID());
  onTestFinished(() => deleteAdminApp(app));
  return app;
}

export function guestClient() {
  const app = initializeApp({ apiKey: 'local', projectId: process.env.GCLOUD_PROJECT }, randomUUID());
  onTestFinished(() => deleteApp(app));
  const [auth, db, functions] = [getAuth(app), getFirestore(app), getFunctions(app, FUNCTIONS_REGION)];
  connectAuthEmulator(auth, `http://${LOOPBACK}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, LOOPBACK, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK, ports.functions);
  return { auth, db, ensureUser: async (request) => (await httpsCallable(functions, ENSURE_USER)(request)).data };
}

export async function signedUpClient() {
  const client = guestClient();
  const { user } = await createUserWithEmailAndPassword(client.auth, `${randomUUID()}@example.com`, randomUUID());
  return { ...client, user };
}

import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Server } from '../common/server';

export interface Operator extends Pick<Server, 'db' | 'auth'> {
  app: App;
}

/** Opens a project with the credentials from `gcloud auth application-default login`. */
export function connectAsOperator(projectId: string): Operator {
  // Authentication answers a person's credentials with 403 unless they name a project to count against.
  process.env.GOOGLE_CLOUD_QUOTA_PROJECT ??= projectId;
  const app = initializeApp({ projectId });
  return { app, db: getFirestore(app), auth: getAuth(app) };
}

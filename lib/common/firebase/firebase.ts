import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
// The lite client has no cache or write queue: an answer is always the server's, and an offline write fails.
import { doc, getDoc, getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/core/common/documents/paths';
import { tokenPersistence } from '@/lib/user/tokenPersistence';
import { withMillis } from './timestamps';
import type { Billing } from '@/lib/learning/billing';
import { overNetwork } from '../network';
import { surroundings } from '@/lib/surroundings';

export interface FirebaseServices {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** All that differs from one build of the app to another. */
export interface Surroundings {
  firebaseOptions: FirebaseOptions;
  /** Where users reach the operator. Both stores require it. */
  contactEmail: string | undefined;
  /** Where the operator serves the web build, if anywhere. Shared links and QR codes lead there. */
  webUrl?: string;
  /** Runs once, before the services are first used. */
  prepare?(services: FirebaseServices): void;
  /** For the full Firestore client, which only listeners use. */
  liveSettings?: FirestoreSettings;
  /** Without a store's billing client, the app says that purchases are unavailable. */
  billing?: Billing;
  /** Where this build fetches a video from, if not from the address that staff gave. */
  locateVideo?(url: string): string;
}

let services: FirebaseServices | undefined;

export function firebase(): FirebaseServices {
  if (!services) {
    // Callers handle every error, and the client would also log each dropped request.
    setLogLevel('silent');
    const app = initializeApp(surroundings.firebaseOptions);
    const auth = initializeAuth(app, { persistence: tokenPersistence });
    services = { auth, db: getFirestore(app), functions: getFunctions(app, FUNCTIONS_REGION) };
    surroundings.prepare?.(services);
  }
  return services;
}

export function missingSettings(): string[] {
  const { firebaseOptions, contactEmail } = surroundings;
  return Object.entries({ ...firebaseOptions, contactEmail }).flatMap(([name, value]) => (value ? [] : name));
}

/** Null when the server has no such document. */
export async function fetchDoc<Doc>(path: string): Promise<Doc | null> {
  const snapshot = await overNetwork(() => getDoc(doc(firebase().db, path)));
  return withMillis(snapshot.data() ?? null);
}

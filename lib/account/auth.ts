import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { paths } from '@/core/paths';
import { ENSURE_USER, type EnsureUserReply, type EnsureUserRequest, type User } from '@/core/user';
import type { Language } from '@/locales/translator';
import { failureOf } from '../failures';
import { fetchDoc, firebase } from '../firebase';
import { overNetwork } from '../network';

export interface Identity {
  uid: string;
  email: string;
}

export interface Login {
  email: string;
  password: string;
}

/** Calls back with whoever is signed in, once that is known and at every change. Returns how to stop. */
export function watchIdentity(onChange: (identity: Identity | null) => void): () => void {
  return onAuthStateChanged(firebase().auth, (user) => onChange(user && { uid: user.uid, email: user.email ?? '' }));
}

export async function signIn({ email, password }: Login): Promise<void> {
  await overNetwork(() => signInWithEmailAndPassword(firebase().auth, email, password));
}

export async function createLogin({ email, password }: Login): Promise<void> {
  await overNetwork(() => createUserWithEmailAndPassword(firebase().auth, email, password));
}

/** Succeeds for an unknown address too, so that it tells nobody who has an account. */
export async function sendPasswordReset(email: string, language: Language): Promise<void> {
  const { auth } = firebase();
  auth.languageCode = language === 'zh' ? 'zh-CN' : language;
  await overNetwork(() => sendPasswordResetEmail(auth, email)).catch((error: unknown) => {
    if (failureOf(error) !== 'wrongLogin') throw error;
  });
}

export function endSignIn(): Promise<void> {
  return signOut(firebase().auth);
}

/** The user's name and role. If their document or their claim is missing, the server makes it first. */
export async function fetchProfile(uid: string, nameIfNew: string | null): Promise<EnsureUserReply> {
  const { auth, functions } = firebase();
  const stored = await fetchDoc<User<unknown>>(paths.user(uid));
  await auth.authStateReady();
  const user = auth.currentUser;
  if (user?.uid !== uid) throw new Error('That user is no longer signed in.');

  const { claims } = await user.getIdTokenResult();
  if (stored && claims.role === stored.role) return { displayName: stored.displayName, role: stored.role };

  const ensureUser = httpsCallable<EnsureUserRequest, EnsureUserReply>(functions, ENSURE_USER);
  const { data } = await overNetwork(() => ensureUser({ displayName: nameIfNew }));
  await user.getIdToken(true);
  return data;
}

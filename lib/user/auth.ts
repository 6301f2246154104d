import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User as AuthUser,
} from 'firebase/auth';
import { paths } from '@/core/common/documents/paths';
import { ENSURE_USER, type EnsureUserRequest, type User } from '@/core/user/user';
import type { Language } from '@/locales/translator';
import { callServer } from '../common/firebase/calls';
import { errorKindOf } from '../common/errors';
import { fetchDoc, firebase } from '../common/firebase/firebase';
import { overNetwork } from '../common/network';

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
    if (errorKindOf(error) !== 'wrongLogin') throw error;
  });
}

export function signOutUser(): Promise<void> {
  return signOut(firebase().auth);
}

async function signedInUser(): Promise<AuthUser> {
  const { auth } = firebase();
  await auth.authStateReady();
  if (!auth.currentUser) throw new Error('Nobody is signed in.');
  return auth.currentUser;
}

/** Reads the user's document. If it is missing, or their role claim differs, the server fixes that first. */
export async function fetchProfile(uid: string, nameIfNew: string | null): Promise<User<number>> {
  const fetchStored = (): Promise<User<number> | null> => fetchDoc(paths.user(uid));
  const [stored, user] = [await fetchStored(), await signedInUser()];
  if (user.uid !== uid) throw new Error('That user is no longer signed in.');
  if (stored && (stored.deleted || (await user.getIdTokenResult()).claims.role === stored.role)) return stored;

  await callServer<EnsureUserRequest, unknown>({ name: ENSURE_USER }, { displayName: nameIfNew });
  await user.getIdToken(true);
  const ensured = stored ?? (await fetchStored());
  if (!ensured) throw new Error('The server made no document for this user.');
  return ensured;
}

export async function confirmPassword(password: string): Promise<void> {
  const user = await signedInUser();
  await overNetwork(() => reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password)));
}

/** How far the server's clock is ahead of the device's, to the second. A new token tells it, and costs no read. */
export async function fetchClockOffsetMs(): Promise<number> {
  const user = await signedInUser();
  return Date.parse((await overNetwork(() => user.getIdTokenResult(true))).issuedAtTime) - Date.now();
}

import { arrayRemove, arrayUnion, doc, setDoc } from 'firebase/firestore/lite';
import { paths } from '@/core/paths';
import { firebase } from './firebase';
import { overNetwork } from './network';

/** Changes only this one code, so that two devices cannot undo each other. */
export function writeWatched(uid: string, code: string, isWatched: boolean): Promise<void> {
  const codes = isWatched ? arrayUnion(code) : arrayRemove(code);
  return overNetwork(() => setDoc(doc(firebase().db, paths.watchlist(uid)), { codes }, { merge: true }));
}

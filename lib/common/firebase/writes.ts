import { arrayRemove, arrayUnion, deleteDoc, deleteField, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { firebase } from './firebase';
import { overNetwork } from '../network';

/** A field's value that the server replaces with its own time. */
export function serverNow(): object {
  return serverTimestamp();
}

/** A field's value that removes the field. */
export function removedField(): object {
  return deleteField();
}

/** Sets these fields, and creates the document if it is missing. */
export function writeFields(path: string, fields: object): Promise<void> {
  return overNetwork(() => setDoc(doc(firebase().db, path), fields, { merge: true }));
}

export function removeDoc(path: string): Promise<void> {
  return overNetwork(() => deleteDoc(doc(firebase().db, path)));
}

/** The fields that change only this one item of a list, so that two devices cannot undo each other. */
export function listChange(field: string, item: string, isListed: boolean): object {
  return { [field]: isListed ? arrayUnion(item) : arrayRemove(item) };
}

export function writeListed(path: string, field: string, item: string, isListed: boolean): Promise<void> {
  return writeFields(path, listChange(field, item, isListed));
}

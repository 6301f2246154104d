import { paths } from '@/core/common/documents/paths';
import { DELETE_ACCOUNT, type User } from '@/core/user/user';
import { confirmPassword, signOutUser } from '@/lib/user/auth';
import { callServer } from '@/lib/common/firebase/calls';
import { marketCache, userStorage } from '@/lib/common/device/deviceStorage';
import { fetchDoc } from '@/lib/common/firebase/firebase';
import { receiptsKeyOf } from '@/lib/learning/receipts';
import { lastNotifiedKeyOf } from './notifications';
import { forgetLedger } from '../ledger/ledger';
import { discardAllPostDrafts } from '../community/postDrafts';

async function eraseFromDevice(uid: string): Promise<void> {
  await Promise.all([
    forgetLedger(uid),
    discardAllPostDrafts(uid),
    marketCache.forget(uid),
    userStorage.remove([receiptsKeyOf(uid), lastNotifiedKeyOf(uid)]),
  ]);
}

async function isKnownDeleted(uid: string): Promise<boolean> {
  const user = await fetchDoc<User<number>>(paths.user(uid)).catch(() => null);
  return !!user?.deleted;
}

export async function deleteAccount(uid: string, password: string): Promise<void> {
  try {
    await confirmPassword(password);
    await callServer(DELETE_ACCOUNT, null);
  } catch (error) {
    // Only the answer may have been lost, on this try or an earlier one. The server finishes what it has begun.
    if (!(await isKnownDeleted(uid))) throw error;
  }
  await signOutUser();
  await eraseFromDevice(uid);
}

/** For an account that turns out to be deleted: on another device, or here by a request whose answer never came. */
export async function leaveDeletedAccount({ isErasing }: User<number>): Promise<void> {
  // The server finishes by itself too, only later.
  if (isErasing) await callServer(DELETE_ACCOUNT, null).catch(() => undefined);
  await signOutUser();
}

/** Firebase signs a deleted user out without saying why, so this checks. Other users keep their unsynced data. */
export async function forgetIfDeleted(uid: string): Promise<void> {
  if (await isKnownDeleted(uid)) await eraseFromDevice(uid);
}

import { DELETE_ACCOUNT } from '@/core/user';
import { confirmPassword, endSignIn } from '@/lib/account/auth';
import { callServer } from '@/lib/calls';
import { marketCache } from '@/lib/deviceStorage';
import { forgetLedger } from './ledger';
import { discardAllUnsent } from './unsent';

async function leaveDevice(uid: string): Promise<void> {
  await endSignIn();
  await Promise.all([forgetLedger(uid), discardAllUnsent(uid), marketCache.forget(uid)]);
}

export async function deleteAccount(uid: string, password: string): Promise<void> {
  await confirmPassword(password);
  await callServer(DELETE_ACCOUNT, null);
  await leaveDevice(uid);
}

/** For an account that turns out to be deleted: on another device, or here by a request whose answer never came. */
export async function leaveDeletedAccount(uid: string, isErasing: boolean): Promise<void> {
  // The server finishes by itself too, only later.
  if (isErasing) await callServer(DELETE_ACCOUNT, null).catch(() => undefined);
  await leaveDevice(uid);
}

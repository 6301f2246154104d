import { httpsCallable } from 'firebase/functions';
import type { Call } from '@/core/common/documents/call';
import { firebase } from './firebase';
import { overNetwork } from '../network';

export async function callServer<Request, Reply>({ name }: Call<Request, Reply>, request: Request): Promise<Reply> {
  const { data } = await overNetwork(() => httpsCallable<Request, Reply>(firebase().functions, name)(request));
  return data;
}

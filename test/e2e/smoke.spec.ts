import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import { auth, db } from './support/server';

test('npm run smoke passes on a working deployment, and leaves nothing behind', async () => {
  const { stdout, code } = await promisify(execFile)('npm', ['run', '-s', 'smoke']).catch((error) => error);
  expect([stdout, code]).toEqual([expect.stringContaining('9 of 9 checks passed.'), undefined]);

  const [, uid] = /the account (\w+)/.exec(stdout);
  const user = db.doc(`users/${uid}`);
  const left = [(await user.get()).exists, await user.listCollections(), (await auth.getUsers([{ uid }])).users];
  expect(left).toEqual([false, [], []]);
});

import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setModerator } from '../user/moderators';
import { runCommand } from './run';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, revoke: { type: 'boolean' } },
  });
  if (positionals.length !== 1 || !values.project)
    throw new Error('Usage: npm run moderator -- EMAIL --project ID [--revoke]');
  const [email] = positionals;
  const app = initializeApp({ projectId: values.project });
  await setModerator({ db: getFirestore(app), auth: getAuth(app) }, email, !values.revoke);
  console.log(`${email} is ${values.revoke ? 'no longer' : 'now'} a moderator.`);
});

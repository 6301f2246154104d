import { parseArgs } from 'node:util';
import { setModerator } from '../user/moderators';
import { connectAsOperator } from './operator';
import { runCommand } from './run';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, revoke: { type: 'boolean' } },
  });
  if (positionals.length !== 1 || !values.project)
    throw new Error('Usage: npm run moderator -- EMAIL --project ID [--revoke]');
  const [email] = positionals;
  await setModerator(connectAsOperator(values.project), email, !values.revoke);
  console.log(`${email} is ${values.revoke ? 'no longer' : 'now'} a moderator.`);
});

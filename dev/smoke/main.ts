import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { connectAsOperator, type Operator } from '@/backend/commands/operator';
import { runCommand } from '@/backend/commands/run';
import { paths } from '@/core/common/documents/paths';
import { DELETE_ACCOUNT } from '@/core/user/user';
import { withCleanUp, type Defer } from '../common/cleanUp';
import { ROOT } from '../common/folders';
import { portsFrom } from '../emulators/portPlan';
import { callablesCheck, denialsCheck, passwordPolicyCheck, profileCheck, syncCheck } from './appChecks';
import { runCheck, type Check } from './check';
import { createThrowawayLogin, openClient, type Deployment } from './client';
import { credentialsCheck, declaredCallables, feedCheck, indexesCheck } from './operatorChecks';

/** Under `npm test`, the emulators that it started. Otherwise the project that a build of the app would use. */
function findDeployment(): Deployment {
  const port = process.env.RINGWOOD_APP_PORT;
  const localProjectId = process.env.GCLOUD_PROJECT;
  if (port && localProjectId) return { projectId: localProjectId, apiKey: 'local', ports: portsFrom(Number(port)) };

  const envFile = path.join(ROOT, '.env');
  if (existsSync(envFile)) process.loadEnvFile(envFile);
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  if (!projectId || !apiKey) throw new Error("Copy .env.example to .env, and fill in the project's id and API key.");
  return { projectId, apiKey };
}

/** Deleting an account leaves a public tombstone, and a run that fails or is stopped leaves more. */
async function removeEveryTrace({ db, auth }: Operator, uid: string): Promise<void> {
  await auth.deleteUsers([uid]);
  await db.recursiveDelete(db.doc(paths.user(uid)));
}

/** Stops early only when the later checks could not run or could not be cleaned up after. */
async function runChecks(
  deployment: Deployment,
  check: (each: Check) => Promise<boolean>,
  defer: Defer,
): Promise<void> {
  const { projectId } = deployment;
  const operator = connectAsOperator(projectId);
  if (!(await check(credentialsCheck(operator)))) return;
  const [guest, member] = [openClient(deployment, defer), openClient(deployment, defer)];
  await check(indexesCheck(operator.db, projectId));
  await check(feedCheck(operator.db, projectId));
  await check(callablesCheck(guest, projectId, declaredCallables(operator.app)));
  await check({
    name: 'A new user can sign up',
    fix: 'Turn on e-mail/password sign-in in the Firebase console, and check the API key in .env and its restrictions.',
    run: () => createThrowawayLogin(member),
  });

  const user = member.auth.currentUser;
  if (!user) return;
  console.log(`        Made the account ${user.uid}, which is removed at the end.`);
  defer(() => removeEveryTrace(operator, user.uid));
  if (!(await check(profileCheck(member, user)))) return;
  await check(syncCheck(member, user, projectId));
  await check(denialsCheck(member, guest, user, projectId));
  if (deployment.ports) console.log('skipped The emulators have no password policy');
  else await check(passwordPolicyCheck(user));
  await check({
    name: 'The account can be deleted',
    fix: `Read the log of ${DELETE_ACCOUNT.name}. It needs every index to be built.`,
    run: () => member.call(DELETE_ACCOUNT, null),
  });
}

runCommand(() =>
  withCleanUp(async (defer) => {
    // It takes no arguments, so this rejects any.
    parseArgs({});
    const deployment = findDeployment();
    console.log(`Checking ${deployment.projectId}…`);
    const outcomes: boolean[] = [];
    async function check(each: Check): Promise<boolean> {
      const hasPassed = await runCheck(each);
      outcomes.push(hasPassed);
      return hasPassed;
    }
    await runChecks(deployment, check, defer);
    console.log(`${outcomes.filter(Boolean).length} of ${outcomes.length} checks passed.`);
    if (outcomes.includes(false)) process.exitCode = 1;
  }),
);

import { randomUUID } from 'node:crypto';
import { Query } from 'firebase-admin/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';
import { callablesCheck, denialsCheck, passwordPolicyCheck } from '@/dev/smoke/appChecks';
import { runCheck } from '@/dev/smoke/check';
import { openClient } from '@/dev/smoke/client';
import { feedCheck, indexesCheck } from '@/dev/smoke/operatorChecks';
import { loopbackPort } from '../support/loopback';
import { member, serverOf } from './support/clients';
import { importedMarket } from './support/market';

async function printedByFailing(check) {
  const printing = vi.spyOn(console, 'log').mockImplementation(() => {});
  expect(await runCheck(check)).toBe(false);
  const [printed] = printing.mock.lastCall;
  vi.restoreAllMocks();
  return printed;
}

test('a callable that is private or missing is named, with the command that makes it public', async () => {
  const port = await loopbackPort(({ url }, response) =>
    response.writeHead(url.endsWith('/ensureUser') ? 403 : 404).end('<html>'),
  );
  const guest = openClient(
    { projectId: 'demo-a', apiKey: 'local', ports: { auth: port, firestore: port, functions: port } },
    onTestFinished,
  );
  expect(await printedByFailing(callablesCheck(guest, 'demo-a', ['ensureUser', 'checkName']))).toMatch(
    /add-invoker-policy-binding ensureUser --member allUsers .* demo-a\n.*checkName is not deployed/,
  );
});

test('a missing index is named, with its fix', async () => {
  vi.spyOn(Query.prototype, 'get').mockRejectedValueOnce(
    new Error('9 FAILED_PRECONDITION: The query requires an index.'),
  );
  expect(await printedByFailing(indexesCheck(serverOf().db, 'demo-a'))).toMatch(
    /indexes\n +\w+: .*requires an index\.\n +Fix: Run firebase deploy --only firestore/,
  );
});

test('a feed that was never imported, or has stopped, is named', async () => {
  expect(await printedByFailing(feedCheck(serverOf(`demo-${randomUUID()}`).db, 'demo-a'))).toContain('No NAV');
  expect(await printedByFailing(feedCheck((await importedMarket()).db, 'demo-a'))).toContain(
    'The nav data is delayed.',
  );
});

test('a ledger that others can read, and a project with no password policy, are named', async () => {
  const owner = await member();
  expect(await printedByFailing(denialsCheck(owner, owner, owner.user, 'demo-a'))).toContain(
    'allowed: a guest reads a ledger',
  );
  expect(await printedByFailing(passwordPolicyCheck(owner.user))).toMatch(
    /allowed: a shorter password[^]*minimum length of 8/,
  );
});

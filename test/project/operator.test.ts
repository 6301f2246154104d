import { expect, test, vi } from 'vitest';
import { expoNetworkEnv } from '@/dev/app/builds';
import { run } from '@/dev/common/processes';
import { LOOPBACK } from '@/dev/emulators/ports';
import { loopbackPort } from '../support/loopback';

test("the moderator command names a quota project, without which Authentication denies a person's credentials", async () => {
  const port = await loopbackPort(({ headers }, response) => {
    const isNamed = headers['x-goog-user-project'] === 'demo-ringwood';
    response.writeHead(isNamed ? 200 : 403, { 'content-type': 'application/json' });
    response.end(JSON.stringify(isNamed ? {} : { error: { message: 'The API requires a quota project.' } }));
  });
  const env = { FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${port}`, FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${port}` };
  const command = ['npm', 'run', '-s', 'moderator', '--', 'lin@example.com', '--project', 'demo-ringwood'];
  await expect(run(command, { env, output: 'onError' })).rejects.toThrow('lin@example.com has no account');
});

test.each([
  [LOOPBACK, '1'],
  ['0.0.0.0', ''],
])("served on %s, Expo's CLI starts with EXPO_OFFLINE=%j", async (host, value) => {
  vi.stubEnv('EXPO_OFFLINE', undefined);
  const check = ['sh', '-c', `test "$EXPO_OFFLINE" = "${value}"`];
  await expect(run(check, { env: expoNetworkEnv(host) })).resolves.toBeUndefined();
});

import { generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { OAuth2Client } from 'google-auth-library';
import { onTestFinished } from 'vitest';
import { LOOPBACK } from '@/dev/emulators/ports';
import { encoded } from './appStore';

const PACKAGE_NAME = 'app.ringwood';
const PUSH_ACCOUNT = 'push@example.com';

export const newKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const KEYS = newKeys();

/** Google's token endpoint, signing keys and purchase API on loopback, written from their documentation. */
export async function newGooglePlay() {
  const play = { purchases: {}, voided: [], failing: null };

  function answer({ url, headers, method }) {
    const { pathname, searchParams } = new URL(url, origin);
    if (pathname === '/token') return [200, { access_token: 'granted', token_type: 'Bearer', expires_in: 3600 }];
    if (pathname === '/keys') return [200, { keys: [{ ...KEYS.publicKey.export({ format: 'jwk' }), kid: 'one' }] }];
    if (headers.authorization !== 'Bearer granted') return [401, {}];
    if (play.failing?.test(pathname)) return [503, {}];

    const [, packageName, rest] = /^\/androidpublisher\/v3\/applications\/(.+?)\/purchases\/(.+)/.exec(pathname);
    if (rest === 'voidedpurchases') {
      const index = Number(searchParams.get('token'));
      const tokenPagination = index + 1 < play.voided.length ? { nextPageToken: String(index + 1) } : undefined;
      return [
        200,
        play.voided.length ? { voidedPurchases: [{ purchaseToken: play.voided[index] }], tokenPagination } : {},
      ];
    }
    const [, productId, token, action] = /^products\/(.+)\/tokens\/([^:]+)(:acknowledge)?$/.exec(rest);
    const purchase = play.purchases[token];
    if (packageName !== PACKAGE_NAME || purchase?.productId !== productId) return [400, {}];
    if (action && purchase.acknowledgementState === 1)
      return [409, { error: { errors: [{ reason: 'concurrentUpdate' }] } }];
    if (action && method === 'POST') purchase.acknowledgementState = 1;
    return [200, action ? {} : purchase];
  }

  const server = createServer((request, response) => {
    const [status, body] = answer(request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, LOOPBACK);
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const origin = `http://${LOOPBACK}:${server.address().port}`;

  const credentials = new OAuth2Client({ endpoints: { oauth2TokenUrl: `${origin}/token` } });
  credentials.setCredentials({ refresh_token: 'local' });

  return Object.assign(play, {
    settings: {
      packageName: PACKAGE_NAME,
      pushAccount: PUSH_ACCOUNT,
      apiUrl: origin,
      keysUrl: `${origin}/keys`,
      credentials,
    },
    sell(token, fields) {
      play.purchases[token] = {
        productId: 'course.one',
        purchaseState: 0,
        acknowledgementState: 0,
        purchaseTimeMillis: '1717200000000',
        ...fields,
      };
    },
    push(hint, claims, keys = KEYS) {
      const usual = {
        iss: 'https://accounts.google.com',
        aud: PACKAGE_NAME,
        email: PUSH_ACCOUNT,
        email_verified: true,
        exp: Date.now() / 1000 + 600,
      };
      const signed = `${encoded({ alg: 'RS256', kid: 'one' })}.${encoded({ ...usual, ...claims })}`;
      return {
        authorization: `Bearer ${signed}.${sign('sha256', Buffer.from(signed), keys.privateKey).toString('base64url')}`,
        body: { message: { data: btoa(JSON.stringify({ packageName: PACKAGE_NAME, ...hint })) } },
      };
    },
  });
}

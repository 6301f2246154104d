import { GoogleAuth } from 'google-auth-library';
import { appleVerifier } from './apple';
import { googleVerifier } from './google';
import type { Stores, StoreVerifier } from './verifier';

/** The stores that the operator has set up. These are plain variables, since a deploy would insist on a parameter. */
export function configuredStores(env: Partial<Record<string, string>>): Stores {
  const stores = new Map<string, StoreVerifier>();
  if (env.APPLE_BUNDLE_ID && env.APPLE_ROOT_CERTIFICATE)
    stores.set('apple', appleVerifier({ bundleId: env.APPLE_BUNDLE_ID, rootCertificate: env.APPLE_ROOT_CERTIFICATE }));
  if (env.PLAY_PACKAGE_NAME) {
    const verifier = googleVerifier({
      packageName: env.PLAY_PACKAGE_NAME,
      pushAccount: env.PLAY_PUSH_ACCOUNT,
      apiUrl: 'https://androidpublisher.googleapis.com',
      keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
      credentials: new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
    });
    stores.set('google', verifier);
  }
  return stores;
}

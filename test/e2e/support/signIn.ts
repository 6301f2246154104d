import { buildSync } from 'esbuild';
import { db } from './server';

const SIGN_IN_SOURCE = `
  import { initializeApp } from 'firebase/app';
  import { connectAuthEmulator, indexedDBLocalPersistence, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';

  window.signIn = async ({ email, password, authHost }) => {
    const auth = initializeAuth(initializeApp({ apiKey: 'local' }), { persistence: indexedDBLocalPersistence });
    connectAuthEmulator(auth, 'http://' + authHost, { disableWarnings: true });
    return (await signInWithEmailAndPassword(auth, email, password)).user.uid;
  };`;

let signInScript;

/** Leaves a browser as if this user had signed in earlier, without starting the app. */
export async function storeSignIn(page, { email, password }) {
  const stdin = { contents: SIGN_IN_SOURCE, resolveDir: process.cwd() };
  signInScript ??= buildSync({ stdin, bundle: true, minify: true, write: false }).outputFiles[0].text;

  // Any file on the app's origin shares its storage, and every Expo export has this one.
  await page.goto('/metadata.json');
  await page.evaluate(signInScript);
  const authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const uid = await page.evaluate((request) => window.signIn(request), { email, password, authHost });

  const { displayName, role } = (await db.doc(`users/${uid}`).get()).data();
  await page.evaluate(
    ([key, account]) => localStorage.setItem(key, JSON.stringify({ state: { account }, version: 1 })),
    [`ringwood/${process.env.GCLOUD_PROJECT}/session`, { uid, email, displayName, role }],
  );
}

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { httpFeed } from '@/backend/market/feed/httpFeed';
import { createFunctions } from '@/backend/functions';
import { sandboxStoreFront, sandboxStores } from '../learning/sandboxStore';

const app = initializeApp();

export const sandboxStore = sandboxStoreFront(getFirestore(app));

// The emulators have no scheduler, so the launcher runs the jobs itself.
export const { ensureUser, checkName, reportCrash, ledger, community, portfolios, learning, alerts } = createFunctions({
  app,
  feed: () => httpFeed(process.env.FEED_URL ?? '', ''),
  feedSecrets: [],
  stores: sandboxStores(getFirestore(app)),
});

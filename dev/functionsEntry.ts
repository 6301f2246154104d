import { initializeApp } from 'firebase-admin/app';
import { httpFeed } from '@/backend/feed/httpFeed';
import { createFunctions } from '@/backend/functions';

// The emulators have no scheduler, so the launcher runs the jobs itself.
export const { ensureUser, community, portfolios, learning, alerts } = createFunctions({
  app: initializeApp(),
  feed: () => httpFeed(process.env.FEED_URL ?? '', ''),
  feedSecrets: [],
});

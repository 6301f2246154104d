import { initializeApp } from 'firebase-admin/app';
import { httpFeed } from '@/backend/feed/httpFeed';
import { createFunctions } from '@/backend/functions';

// The emulators have no scheduler, so the launcher runs the jobs and only the callables are served.
export const { ensureUser } = createFunctions({
  app: initializeApp(),
  feed: () => httpFeed(process.env.FEED_URL ?? '', ''),
  feedSecrets: [],
});

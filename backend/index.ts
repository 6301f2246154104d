import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { httpFeed } from './market/feed/httpFeed';
import { createFunctions } from './functions';
import { configuredStores } from './learning/stores/configured';

const feedUrl = defineString('FEED_URL', {
  description: "The address of the folder that holds the feed's manifest.json",
});
const feedToken = defineSecret('FEED_TOKEN');

export const {
  ensureUser,
  checkName,
  reportCrash,
  importNightly,
  importIntraday,
  importNews,
  deleteExpired,
  ledger,
  community,
  portfolios,
  learning,
  alerts,
} = createFunctions({
  app: initializeApp(),
  feed: () => httpFeed(feedUrl.value(), feedToken.value()),
  feedSecrets: [feedToken.name],
  stores: configuredStores(process.env),
});

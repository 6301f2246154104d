import { readFileSync } from 'node:fs';

const textOf = (version, name) => readFileSync(`test/fixtures/${version}/${name}.json`, 'utf8');

export const storedOnDevice = (version) => JSON.parse(textOf(version, 'device'));

/** Documents by path. `instant` makes the reading SDK's timestamp from milliseconds. */
export const storedInFirestore = (version, instant = (atMs) => atMs) =>
  JSON.parse(textOf(version, 'firestore'), (_, value) => (value?.timestampMs ? instant(value.timestampMs) : value));

/** The feed that the version's documents were imported from: each file's text, by path. */
export const storedFeed = (version) => JSON.parse(textOf(version, 'feed'));

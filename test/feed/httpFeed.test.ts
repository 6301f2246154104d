import { expect, test } from 'vitest';
import { readListedFile, readManifest } from '@/backend/market/feed/feed';
import { sha256 } from '@/backend/common/hashes';
import { feedServing } from '../support/feedServer';

const MEGABYTE = 1024 * 1024;

const holding = (content) => ({ read: async () => Buffer.from(content) });

test('a file is asked for under the base address, with the bearer token', async () => {
  const feed = await feedServing((request, response) =>
    response.end(`${request.url} ${request.headers.authorization}`),
  );
  expect(String(await feed.read('nav/a b.csv'))).toBe('/v1/nav/a%20b.csv Bearer secret');
});

test('a host that rejects any bearer token, as S3 does, is read with the token "none", and the error says so', async () => {
  const likeS3 = ({ headers }, response) => response.writeHead(headers.authorization ? 400 : 200).end('ok');
  await expect((await feedServing(likeS3)).read('a')).rejects.toThrow('set FEED_TOKEN to "none"');
  expect(String(await (await feedServing(likeS3, undefined, 'none\n')).read('a'))).toBe('ok');
});

test('no file depends on a connection that the server has since dropped', async () => {
  const used = new Set();
  const feed = await feedServing(({ socket }, response) =>
    used.has(socket) ? socket.destroy() : used.add(socket) && response.end('ok'),
  );
  for (const path of ['a', 'b', 'c', 'd']) expect(String(await feed.read(path))).toBe('ok');
});

test('a refusal names its status, and a file that is cut off fails', async () => {
  await expect((await feedServing((_, response) => response.writeHead(401).end())).read('a')).rejects.toThrow('401');
  const cutOff = await feedServing((_, response) =>
    response.writeHead(200, { 'content-length': 100 }).write('half', () => response.destroy()),
  );
  await expect(cutOff.read('a')).rejects.toThrow();
});

test('a file of 20 MB is read, and a larger one is refused by name, stated or streamed, before it ends', async () => {
  const atLimit = await feedServing((_, response) => response.end(Buffer.alloc(20 * MEGABYTE)));
  expect((await atLimit.read('a')).length).toBe(20 * MEGABYTE);
  const stated = await feedServing((_, response) =>
    response.writeHead(200, { 'content-length': 20 * MEGABYTE + 1 }).flushHeaders(),
  );
  await expect(stated.read('a')).rejects.toThrow('20 MB');
  const streamed = await feedServing((_, response) => response.write(Buffer.alloc(21 * MEGABYTE)));
  await expect(streamed.read('a')).rejects.toThrow('20 MB');
});

test('a byte-order mark is dropped, and text that is not UTF-8 is refused', async () => {
  const read = (content) =>
    readListedFile(holding(content), { path: 'funds.csv', sha256: sha256(Buffer.from(content)) });
  expect((await read('\uFEFFcode')).text).toBe('code');
  await expect(read([0xc4, 0xea, 0xc2, 0xd6])).rejects.toThrow('utf-8');
});

test('a manifest of another version, or with a path that leaves the feed, is refused', async () => {
  const manifest = (version, path) =>
    readManifest(holding(JSON.stringify({ version, files: [{ path, sha256: sha256('') }] })));
  await expect(manifest(1, 'nav/a.csv')).resolves.toMatchObject({ version: 1 });
  await expect(manifest(2, 'nav/a.csv')).rejects.toThrow('version');
  for (const path of ['../a.csv', 'nav/../../a.csv', '/a.csv'])
    await expect(manifest(1, path)).rejects.toThrow('inside the feed');
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { LOOPBACK } from '../emulators/ports';

export interface FolderServer {
  url: string;
  close(): void;
}

const CACHE_SECONDS = 3600;

/** Serves a folder over HTTP. With `isApp`, an unknown path gets index.html, as the app's router needs. */
export async function serveFolder(
  folder: string,
  { port = 0, host = LOOPBACK, isApp = false, isCacheable = false } = {},
): Promise<FolderServer> {
  const caching = isCacheable ? { maxAge: CACHE_SECONDS, immutable: true } : { dev: true };
  const server = createServer(sirv(folder, { ...caching, single: isApp })).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

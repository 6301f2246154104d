import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { LOOPBACK } from '../emulators/ports';

export interface Served {
  url: string;
  close(): void;
}

/** Serves a folder over HTTP. With `isApp`, an unknown path gets index.html, as the app's router needs. */
export async function serveFolder(folder: string, { port = 0, host = LOOPBACK, isApp = false } = {}): Promise<Served> {
  const server = createServer(sirv(folder, { dev: true, single: isApp })).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

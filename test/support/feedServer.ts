import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { httpFeed } from '@/backend/market/feed/httpFeed';

export async function feedServing(answer, timeoutMs, token = 'secret') {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return httpFeed(`http://127.0.0.1:${server.address().port}/v1/`, token, timeoutMs);
}

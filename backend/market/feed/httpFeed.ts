import type { Feed } from './feed';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 60_000;

function refuseIfOverLimit(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new Error('it is over the limit of 20 MB for a feed file');
}

async function bodyOf(response: Response): Promise<Uint8Array> {
  if (!response.ok) throw new Error(`the feed answered ${response.status}`);
  refuseIfOverLimit(Number(response.headers.get('content-length')));
  // A compressed or streamed answer does not state its true size, so it is counted too.
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  for await (const part of response.body ?? []) {
    byteCount += part.length;
    refuseIfOverLimit(byteCount);
    parts.push(part);
  }
  return Buffer.concat(parts);
}

export function httpFeed(baseUrl: string, token: string, timeoutMs = DOWNLOAD_TIMEOUT_MS): Feed {
  // A server drops a connection that idles while a batch is worked on, and the next file would fail on it.
  const headers = { authorization: `Bearer ${token}`, connection: 'close' };
  return {
    async read(path) {
      const url = `${baseUrl.replace(/\/$/, '')}/${path.split('/').map(encodeURIComponent).join('/')}`;
      const request = new AbortController();
      const timer = setTimeout(() => request.abort(new Error(`the feed took over ${timeoutMs / 1000} s`)), timeoutMs);
      try {
        return await bodyOf(await fetch(url, { headers, signal: request.signal }));
      } finally {
        clearTimeout(timer);
        // Frees the connection of an answer that was refused unread.
        request.abort();
      }
    },
  };
}

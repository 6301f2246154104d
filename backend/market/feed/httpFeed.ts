import type { Feed } from './feed';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** A secret cannot be empty, so this word stands for no token. */
const NO_TOKEN = 'none';

function refuseIfOverLimit(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new Error('it is over the limit of 20 MB for a feed file');
}

async function bodyOf(response: Response, hasToken: boolean): Promise<Uint8Array> {
  // This is how S3 answers any bearer token.
  if (response.status === 400 && hasToken)
    throw new Error(`the feed answered 400; if its host takes no bearer token, set FEED_TOKEN to "${NO_TOKEN}"`);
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
  const hasToken = !['', NO_TOKEN].includes(token.trim());
  // A server drops a connection that idles while a batch is worked on, and the next file would fail on it.
  const headers = { ...(hasToken && { authorization: `Bearer ${token.trim()}` }), connection: 'close' };
  return {
    async read(path) {
      const url = `${baseUrl.replace(/\/$/, '')}/${path.split('/').map(encodeURIComponent).join('/')}`;
      const request = new AbortController();
      const timer = setTimeout(() => request.abort(new Error(`the feed took over ${timeoutMs / 1000} s`)), timeoutMs);
      try {
        return await bodyOf(await fetch(url, { headers, signal: request.signal }), hasToken);
      } finally {
        clearTimeout(timer);
        // Frees the connection of an answer that was refused unread.
        request.abort();
      }
    },
  };
}

import type { BoundQuery } from '@/core/common/documents/queryShape';
import type * as Client from './client';

export interface Watcher<Value> {
  /** Called only with the server's own answers. */
  onValue: (value: Value) => void;
  /** The connection was lost or the listener failed. It is tried again, and the next value says that it is back. */
  onLost: (error?: unknown) => void;
}

type Listen<Value> = (client: typeof Client, listener: Client.Listener<Value>) => () => void;

const FIRST_RETRY_MS = 1000;
const MAX_RETRY_MS = 30_000;

/** Listeners need the full Firestore client, which is large, so it loads with the first of them. */
function watch<Value>(listen: Listen<Value>, { onValue, onLost }: Watcher<Value>): () => void {
  let [isStopped, retryMs] = [false, FIRST_RETRY_MS];
  let stop: (() => void) | undefined;

  const listener: Client.Listener<Value> = {
    onValue(value, isFromCache) {
      if (isFromCache) return onLost();
      retryMs = FIRST_RETRY_MS;
      return onValue(value);
    },
    onError(error) {
      if (isStopped) return;
      onLost(error);
      const timer = setTimeout(start, retryMs);
      stop = () => clearTimeout(timer);
      retryMs = Math.min(2 * retryMs, MAX_RETRY_MS);
    },
  };
  function start(): void {
    import('./client')
      .then((client) => listen(client, listener))
      .then((unsubscribe) => (isStopped ? unsubscribe() : (stop = unsubscribe)))
      .catch(listener.onError);
  }

  start();
  return () => {
    isStopped = true;
    stop?.();
  };
}

/** Returns how to stop. */
export function watchDoc<Doc>(path: string, watcher: Watcher<Doc | null>): () => void {
  return watch((client, listener) => client.listenToDoc<Doc>(path, listener), watcher);
}

/** Returns how to stop. */
export function watchList<Doc>(boundQuery: BoundQuery, size: number, watcher: Watcher<Doc[]>): () => void {
  return watch((client, listener) => client.listenToList<Doc>(boundQuery, size, listener), watcher);
}

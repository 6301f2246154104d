import { onlineManager } from '@tanstack/react-query';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  initializeFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  setLogLevel,
  where,
} from 'firebase/firestore';
import type { BoundQuery } from '@/core/common/documents/queryShape';
import { firebase } from '../firebase/firebase';
import { withMillis } from '../firebase/timestamps';
import { surroundings } from '@/lib/surroundings';

export interface Listener<Value> {
  /** Offline, a listener raises no error. It repeats what it last had, marked as from its cache. */
  onValue: (value: Value, isFromCache: boolean) => void;
  onError: (error: unknown) => void;
}

const WITH_CONNECTION_NEWS = { includeMetadataChanges: true };

setLogLevel('silent');
const db = initializeFirestore(firebase().auth.app, surroundings.liveSettings ?? {});

// On a phone the client is not told of the connection, and would wait out a backoff of up to a minute after its return.
onlineManager.subscribe((isOnline) => void (isOnline ? enableNetwork(db) : disableNetwork(db)));

export function listenToDoc<Doc>(path: string, { onValue, onError }: Listener<Doc | null>): () => void {
  return onSnapshot(
    doc(db, path),
    WITH_CONNECTION_NEWS,
    (snapshot) => onValue(withMillis(snapshot.data() ?? null), snapshot.metadata.fromCache),
    onError,
  );
}

export function listenToList<Doc>(
  { shape, filters, path }: BoundQuery,
  size: number,
  { onValue, onError }: Listener<Doc[]>,
): () => void {
  const boundQuery = query(
    collection(db, path),
    ...filters.map((filter) => where(...filter)),
    ...Object.entries(shape.order ?? {}).map((order) => orderBy(...order)),
    limit(size),
  );
  return onSnapshot(
    boundQuery,
    WITH_CONNECTION_NEWS,
    ({ docs, metadata }) =>
      onValue(
        docs.map((snapshot) => withMillis<Doc>(snapshot.data())),
        metadata.fromCache,
      ),
    onError,
  );
}

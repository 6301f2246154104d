import { indexedDBLocalPersistence, type Persistence } from 'firebase/auth';

export const tokenPersistence: Persistence = indexedDBLocalPersistence;

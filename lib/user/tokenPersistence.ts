import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { secureStorage } from './secureStorage';

// The package's React Native build exports it, but its types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const tokenPersistence: Persistence = getReactNativePersistence(secureStorage);

import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { FUNCTIONS_REGION } from '@/core/common/documents/paths';
import type { Surroundings } from '@/lib/common/firebase/firebase';
import { localVideoUrl } from '../learning/sampleVideo';
import { sandboxBilling } from '../learning/sandboxBilling';
import { portsFrom } from '../emulators/portPlan';

// The emulators run on whichever machine served the app.
const { hostname, port } = new URL(Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`);
const ports = portsFrom(Number(port));
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

export const surroundings: Surroundings = {
  firebaseOptions: { apiKey: 'local', projectId },
  contactEmail: 'help@ringwood.test',
  liveSettings: { host: `${hostname}:${ports.firestore}`, ssl: false },
  billing: sandboxBilling(`http://${hostname}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/sandboxStore/`),
  locateVideo: (url) => localVideoUrl(url, `http://${hostname}:${ports.media}`, Platform.OS === 'web'),

  prepare({ auth, db, functions }) {
    connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(db, hostname, ports.firestore);
    connectFunctionsEmulator(functions, hostname, ports.functions);
  },
};

import type { Surroundings } from './common/firebase/firebase';

export const surroundings: Surroundings = {
  firebaseOptions: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  },
  contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  webUrl: process.env.EXPO_PUBLIC_WEB_URL,
};

import 'expo-router/entry';
import { defineBackgroundCheck } from './lib/user/notifications/background';
import { checkInboxInBackground } from './stores/user/notifications';

// The system may start the app for this alone, with no route ever loaded.
defineBackgroundCheck(() => checkInboxInBackground());

import 'expo-router/entry';
import { defineBackgroundCheck } from '@/lib/notifications/background';
import { checkInboxInBackground } from '@/stores/announcements';

// The system may start the app for this alone, with no route ever loaded.
defineBackgroundCheck(() => checkInboxInBackground());

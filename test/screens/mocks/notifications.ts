jest.mock('@/lib/user/notifications', () => ({
  notificationPermission: jest.fn(async () => 'unasked'),
  askForNotifications: jest.fn(async () => true),
  showNotification: jest.fn(async () => {}),
  scheduleReminder: jest.fn(async () => {}),
  cancelReminder: jest.fn(async () => {}),
  watchNotificationTaps: jest.fn(async () => () => {}),
}));
jest.mock('@/lib/user/notifications/background', () => ({ setBackgroundCheck: jest.fn(async () => {}) }));
jest.mock('@/lib/user/inbox', () => ({ countUnread: jest.fn(async () => 0), markRead: jest.fn(async () => {}) }));

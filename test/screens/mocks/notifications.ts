jest.mock('@/lib/notifications', () => ({
  notificationPermission: jest.fn(async () => 'unasked'),
  askForNotifications: jest.fn(async () => true),
  showNotification: jest.fn(async () => {}),
  scheduleReminder: jest.fn(async () => {}),
  cancelReminder: jest.fn(async () => {}),
  watchNotificationTaps: jest.fn(async () => () => {}),
}));

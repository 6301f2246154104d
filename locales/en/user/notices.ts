export const notices = {
  inbox: {
    title: 'Inbox',
    bell: 'Inbox, {{unread}} unread',
    unread: 'New',
    readAll: 'Mark all as read',
    rebalanced: { title: '{{name}} was rebalanced', body: 'See what changed.' },
    closed: { title: '{{name}} was closed', body: 'Its record stays open to read.' },
    empty: {
      title: 'Nothing here yet',
      body: 'Rebalances of portfolios you follow, replies to you and your alerts arrive here.',
      guestBody: 'Sign in to hear of rebalances, replies and your alerts.',
    },
  },
  noticeSettings: {
    title: 'Notifications',
    unasked:
      'Ringwood has not asked to send notifications yet. It asks when you first follow a portfolio or a live session.',
    allow: 'Allow notifications',
    denied: 'Notifications are turned off for Ringwood in your phone’s settings.',
    deniedInBrowser: 'This browser does not let Ringwood send notifications. You can allow them in its site settings.',
    exactAlarms: 'Android can delay a reminder by up to an hour, unless Ringwood is allowed under Alarms & reminders.',
    allowExactAlarms: 'Open Alarms & reminders',
    openSettings: 'Open settings',
    rebalance: { title: 'Rebalances', body: 'Of portfolios you follow' },
    reply: { title: 'Replies', body: 'To your posts and replies' },
    moderation: { title: 'Moderation', body: 'Decisions that concern you' },
    alert: { title: 'Alerts', body: 'Those that you have set' },
    sessionReminder: { title: 'Live sessions', body: 'Before one you follow starts' },
    scope:
      'These switches are for this device, and your inbox gets every notice regardless. While the app is closed, your phone decides how often it may check, so a notification can come late.',
  },
};

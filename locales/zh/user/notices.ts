import type { notices as english } from '@/locales/en/user/notices';

export const notices: typeof english = {
  inbox: {
    title: '消息',
    bell: '消息，{{unread}} 条未读',
    unread: '未读',
    readAll: '全部标为已读',
    rebalanced: { title: '“{{name}}”调仓了', body: '看看有哪些变化。' },
    closed: { title: '“{{name}}”已终止', body: '历史业绩仍可查看。' },
    empty: {
      title: '还没有消息',
      body: '关注组合的调仓、收到的回复和你设置的提醒，都会出现在这里。',
      guestBody: '登录后可接收调仓、回复和提醒消息。',
    },
  },
  noticeSettings: {
    title: '通知设置',
    unasked: '尚未申请通知权限。首次关注组合或预约直播时，我们会征求你的同意。',
    allow: '开启通知',
    denied: '系统设置中已关闭本应用的通知。',
    deniedInBrowser: '浏览器未允许本站发送通知，可在网站设置中开启。',
    exactAlarms: '若未在系统的“闹钟和提醒”中允许本应用，直播提醒最多可能延迟一小时。',
    allowExactAlarms: '前往“闹钟和提醒”',
    openSettings: '前往设置',
    rebalance: { title: '组合调仓', body: '关注的组合有变动时' },
    reply: { title: '收到回复', body: '有人回复你时' },
    moderation: { title: '审核结果', body: '与你有关的处理决定' },
    alert: { title: '我的提醒', body: '你设置的提醒触发时' },
    sessionReminder: { title: '直播提醒', body: '预约的直播开始前' },
    scope: '这些开关只对本设备生效，消息列表仍会收到全部消息。应用关闭后，由系统决定多久检查一次，通知可能延迟。',
  },
};

import { storedOnDevice } from '../common/storedOnDevice';

export const NOTICE_SWITCHES = ['rebalance', 'reply', 'moderation', 'alert', 'sessionReminder'] as const;

export type NoticeSwitch = (typeof NOTICE_SWITCHES)[number];

/** What this device raises a notification for. The inbox gets every notice regardless. */
export const useNoticeSwitches = storedOnDevice<Record<NoticeSwitch, boolean>>('noticeSwitches', {
  rebalance: true,
  reply: true,
  moderation: true,
  alert: true,
  sessionReminder: true,
});

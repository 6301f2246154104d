import type { NoticeSwitch } from '@/stores/user/noticeSwitches';
import type { Emblem } from '@/components/ui/IconTile';

export const NOTICE_EMBLEMS: Record<NoticeSwitch, Emblem> = {
  rebalance: { icon: 'refresh-cw', tone: 'accent' },
  reply: { icon: 'message-circle', tone: 'information' },
  moderation: { icon: 'shield', tone: 'paid' },
  alert: { icon: 'trending-up', tone: 'warning' },
  sessionReminder: { icon: 'video', tone: 'accent' },
};

import type { NoticeSwitch } from '@/stores/user/noticeSwitches';
import type { TileIcon } from '@/components/ui/IconTile';

export const NOTICE_ICONS: Record<NoticeSwitch, TileIcon> = {
  rebalance: { icon: 'refresh-cw', tone: 'accent' },
  reply: { icon: 'message-circle', tone: 'information' },
  moderation: { icon: 'shield', tone: 'paid' },
  alert: { icon: 'trending-up', tone: 'warning' },
  sessionReminder: { icon: 'video', tone: 'accent' },
};

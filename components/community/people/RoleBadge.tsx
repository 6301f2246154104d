import type { ReactElement } from 'react';
import type { Role } from '@/core/user/user';
import { Tag } from '@/components/ui/Tag';
import { useTranslation } from '@/hooks/common/useTranslation';

const LOOKS = {
  planner: { icon: 'award', tone: 'accent' },
  moderator: { icon: 'shield', tone: 'information' },
} as const;

export function RoleBadge({ of: role }: { of: Role }): ReactElement | null {
  const { t } = useTranslation();
  return role === 'investor' ? null : <Tag {...LOOKS[role]} label={t(`person.badge.${role}`)} />;
}

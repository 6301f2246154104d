import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ListedCircle } from '@/hooks/community/useCircles';
import { openCircle } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { TileIcon } from '@/components/ui/IconTile';
import { ItemLine } from '@/components/ui/ItemLine';
import { Tag } from '@/components/ui/Tag';

export function circleIcon({ fundCode }: ListedCircle): TileIcon {
  return fundCode ? { icon: 'trending-up', tone: 'information' } : { icon: 'hash', tone: 'accent' };
}

export function circleDetail(t: TFunction, { fundCode, memberCount, postCount = 0, about }: ListedCircle): string {
  const facts =
    memberCount === undefined
      ? [about]
      : [t('circle.members', { count: memberCount }), t('circle.posts', { count: postCount })];
  return [fundCode, ...facts].filter(Boolean).join(' · ') || t('circle.topic');
}

export function CircleRow({ circle, onPress }: { circle: ListedCircle; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress ?? (() => openCircle(circle.id))}>
      <ItemLine tileIcon={circleIcon(circle)} title={circle.name} detail={circleDetail(t, circle)}>
        {circle.isClosed ? <Tag label={t('circle.closed')} /> : <Icon name="chevron-right" tone="faint" />}
      </ItemLine>
    </Card>
  );
}

import { useState, type ReactElement } from 'react';
import type { Circle } from '@/core/community/circle';
import { useOwnList } from '@/hooks/common/useOwnList';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useIsBanned } from '@/hooks/community/useWriteRestriction';
import { MEMBERSHIPS, setJoined } from '@/stores/community/circles';
import { useSession } from '@/stores/user/session';
import { useWrite } from '@/hooks/common/useWrite';
import { openFund } from '@/components/links';
import { CircleSheet } from '../moderation/CircleSheet';
import { Card } from '@/components/ui/Card';
import { ItemLine } from '@/components/ui/ItemLine';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { circleDetail, circleIcon } from './CircleRow';

export function CircleCard({ circle }: { circle: Circle }): ReactElement {
  const { t } = useTranslation();
  const { id, name, about, fundCode, isClosed } = circle;
  const isStaff = useSession((session) => session.account?.role === 'moderator');
  const [isEditing, setIsEditing] = useState(false);
  const isJoined = !!useOwnList(MEMBERSHIPS).data?.includes(id);
  const membership = useWrite((account, joins: boolean) => setJoined(account, id, joins));
  const toggle = { isDisabled: useIsBanned(), onPress: () => membership.run(!isJoined) };
  return (
    <Card>
      <ItemLine tileIcon={circleIcon(circle)} title={name} detail={circleDetail(t, circle)} />
      {about !== '' && <Text tone="supporting">{about}</Text>}
      <PillRow>
        {isJoined ? (
          <Pill icon="check" label={t('circle.joined')} spoken={t('circle.leave')} {...toggle} />
        ) : (
          !isClosed && <Pill isOn icon="plus" label={t('circle.join')} {...toggle} />
        )}
        {fundCode !== null && (
          <Pill icon="bar-chart-2" label={t('circle.viewFund')} onPress={() => openFund(fundCode)} />
        )}
        {isStaff && <Pill icon="edit-2" label={t('staff.circles.edit')} onPress={() => setIsEditing(true)} />}
      </PillRow>
      {isEditing && <CircleSheet circle={circle} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

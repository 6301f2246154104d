import { useState, type ReactElement } from 'react';
import { CircleRow } from '@/components/community/circles/CircleRow';
import { PagedList } from '@/components/frame/PagedList';
import { CircleSheet } from '@/components/community/moderation/CircleSheet';
import { StaffScreen } from '@/components/community/moderation/StaffScreen';
import { Button } from '@/components/ui/Button';
import type { Topic } from '@/core/community/circle';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useTopics } from '@/hooks/community/useCircles';
import { newId } from '@/lib/common/ids';

export default function CirclesRoute(): ReactElement {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<Topic | null>(null);
  const add = (): void => setEdited({ id: newId(), name: '', about: '', isClosed: false });
  return (
    <StaffScreen section="circles" footer={<Button icon="plus" label={t('staff.circles.add')} onPress={add} />}>
      <PagedList
        list={useTopics()}
        keyOf={({ id }) => id}
        render={(topic) => <CircleRow circle={topic} onPress={() => setEdited(topic)} />}
        empty={{ picture: 'hash', title: t('staff.circles.none'), body: t('staff.circles.advice') }}
      />
      {edited && <CircleSheet circle={edited} onClose={() => setEdited(null)} />}
    </StaffScreen>
  );
}

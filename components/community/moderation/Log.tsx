import type { ReactElement } from 'react';
import type { ModerationLogEntry } from '@/core/community/log';
import { DELETED_USER_ID } from '@/core/user/user';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useModerationLog } from '@/hooks/community/useModeration';
import { usePerson } from '@/hooks/community/usePerson';
import { localDateTime } from '@/locales/text/times';
import { Byline } from '../people/Byline';
import { PagedList } from '@/components/frame/PagedList';
import { Card } from '@/components/ui/Card';
import { ItemLine } from '@/components/ui/ItemLine';
import { Text } from '@/components/ui/Text';

function Entry({
  entry: { action, moderatorId, subjectId, detail, at },
}: {
  entry: ModerationLogEntry<number>;
}): ReactElement {
  const { t } = useTranslation();
  const moderator = usePerson(moderatorId ?? DELETED_USER_ID).data;
  const by =
    moderatorId === null ? t('staff.log.system') : moderator === null ? t('person.deleted') : moderator?.displayName;
  return (
    <Card>
      <ItemLine
        tileIcon={{ icon: moderatorId === null ? 'cpu' : 'shield', tone: 'information' }}
        title={t(`staff.done.${action}`)}
        detail={[by, localDateTime(at)].filter(Boolean).join(' · ')}
      />
      {subjectId !== null && <Byline uid={subjectId} />}
      {detail !== '' && <Text tone="supporting">{detail}</Text>}
    </Card>
  );
}

export function Log(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useModerationLog()}
      keyOf={({ id }) => id}
      render={(entry) => <Entry entry={entry} />}
      empty={{ picture: 'list', title: t('staff.log.none'), body: t('staff.log.body') }}
    />
  );
}

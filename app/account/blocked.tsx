import type { ReactElement } from 'react';
import { PeopleScreen } from '@/components/community/people/PeopleScreen';
import { useOwnList } from '@/hooks/common/useOwnList';
import { useTranslation } from '@/hooks/common/useTranslation';
import { BLOCKS, setBlocked } from '@/stores/community/people';

export default function BlockedRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <PeopleScreen
      kind="blocked"
      uids={useOwnList(BLOCKS)}
      removal={{ label: t('content.unblock.action'), write: (account, uid) => setBlocked(account, uid, false) }}
    />
  );
}

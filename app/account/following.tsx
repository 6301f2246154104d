import type { ReactElement } from 'react';
import { PeopleScreen } from '@/components/community/people/PeopleScreen';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFollowedIds } from '@/hooks/community/useFollowedPeople';
import { setFollowingPerson } from '@/stores/community/people';

export default function FollowingRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <PeopleScreen
      kind="following"
      uids={useFollowedIds()}
      removal={{ label: t('person.unfollow'), write: (account, uid) => setFollowingPerson(account, uid, false) }}
    />
  );
}

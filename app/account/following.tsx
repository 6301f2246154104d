import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleScreen } from '@/components/community/people/PeopleScreen';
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

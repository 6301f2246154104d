import type { ReactElement } from 'react';
import { PeopleScreen } from '@/components/community/people/PeopleScreen';
import { useFollowerIds } from '@/hooks/community/useFollowedPeople';

export default function FollowersRoute(): ReactElement {
  return <PeopleScreen kind="followers" uids={useFollowerIds()} />;
}

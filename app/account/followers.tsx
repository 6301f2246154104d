import type { ReactElement } from 'react';
import { PeopleScreen } from '@/components/people/PeopleScreen';
import { useFollowerIds } from '@/hooks/useFollowedPeople';

export default function FollowersRoute(): ReactElement {
  return <PeopleScreen kind="followers" uids={useFollowerIds()} />;
}

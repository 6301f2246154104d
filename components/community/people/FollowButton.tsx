import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowedIds } from '@/hooks/community/useFollowedPeople';
import { setFollowingPerson } from '@/stores/community/people';
import { useWrite } from '@/hooks/common/useWrite';
import { Button } from '@/components/ui/Button';

export function FollowButton({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const { data: followedIds, isLoading } = useFollowedIds();
  const follow = followedIds?.includes(uid);
  const change = useWrite(async (account, isFollowing: boolean) => {
    // A guest may sign in as the very person whom they asked to follow.
    if (account.uid !== uid) await setFollowingPerson(account, uid, isFollowing);
  });
  return (
    <Button
      look={follow ? 'outlined' : 'filled'}
      icon={follow ? 'user-check' : 'user-plus'}
      label={t(follow ? 'person.unfollow' : 'person.follow')}
      isBusy={change.isBusy || isLoading}
      onPress={() => change.run(!follow)}
    />
  );
}

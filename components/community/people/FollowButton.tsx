import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useFollowedIds } from '@/hooks/community/useFollowedPeople';
import { useIsBanned } from '@/hooks/community/useWriteRestriction';
import { setFollowingPerson } from '@/stores/community/people';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';

export function FollowButton({ uid, isSmall }: { uid: string; isSmall?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { data: followedIds, isLoading } = useFollowedIds();
  const isFollowing = !!followedIds?.includes(uid);
  const change = useWrite(async (account, { targetId, follows }: { targetId: string; follows: boolean }) => {
    // A guest may sign in as the very person whom they asked to follow.
    if (account.uid !== targetId) await setFollowingPerson(account, targetId, follows);
  });
  const props = {
    icon: isFollowing ? 'user-check' : 'user-plus',
    label: t(isFollowing ? 'person.unfollow' : 'person.follow'),
    isDisabled: useIsBanned(),
    onPress: () => change.run({ targetId: uid, follows: !isFollowing }),
  } as const;
  return isSmall ? (
    <Pill {...props} isOn={!isFollowing} />
  ) : (
    <Button {...props} look={isFollowing ? 'outlined' : 'filled'} isBusy={change.isBusy || isLoading} />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { followPath } from '@/core/follow';
import { usePrivateDoc } from '@/hooks/usePrivateDoc';
import { setFollowingPerson } from '@/stores/people';
import { useAction } from '../frame/useAction';
import { Button } from '../ui/Button';

export function FollowButton({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const { data: follow, isLoading } = usePrivateDoc((mine) => followPath(mine, 'user', uid));
  const change = useAction((account) => setFollowingPerson(account, uid, !follow));
  return (
    <Button
      look={follow ? 'outlined' : 'filled'}
      icon={follow ? 'user-check' : 'user-plus'}
      label={t(follow ? 'person.unfollow' : 'person.follow')}
      isBusy={change.isBusy || isLoading}
      onPress={change.run}
    />
  );
}

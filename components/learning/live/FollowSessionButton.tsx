import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { followSession, unfollowSession } from '@/stores/learning/reminders';
import { useViewing, type FollowedSession } from '@/stores/learning/viewing';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { toast } from '@/lib/common/toast';

export function FollowSessionButton({ session }: { session: FollowedSession }): ReactElement {
  const { t } = useTranslation();
  const isFollowed = useViewing(({ followed }) => followed.some(({ id }) => id === session.id));
  const following = useMutation({
    mutationFn: () => followSession(t, session),
    onSuccess: (outcome) => outcome === 'set' && toast(t('live.followed.set')),
    onError: () => toast(t('errorKind.unknown'), 'error'),
  });
  if (!isFollowed) return <Button icon="bell" label={t('live.follow')} onPress={() => following.mutate()} />;
  return (
    <>
      {following.data && following.data !== 'set' && (
        <Notice tone="warning" text={t(`live.followed.${following.data}`)} />
      )}
      <Button
        look="outlined"
        icon="bell-off"
        label={t('live.unfollow')}
        onPress={() => void unfollowSession(session.id)}
      />
    </>
  );
}

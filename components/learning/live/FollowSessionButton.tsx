import type { ReactElement } from 'react';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { useTranslation } from '@/hooks/common/useTranslation';
import { followSession, unfollowSession } from '@/stores/learning/reminders';
import { useViewing, type FollowedSession } from '@/stores/learning/viewing';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ExactAlarmNotice } from '../../user/notices/ExactAlarmNotice';
import { toast } from '@/lib/common/toast';

export function FollowSessionButton({ session }: { session: FollowedSession }): ReactElement {
  const { t } = useTranslation();
  const isFollowed = useViewing(({ followed }) => followed.some(({ id }) => id === session.id));
  // A follow waits for the system's permission prompt, which may never be answered, so an unfollow can overlap it.
  const following = useAsyncAction(
    async (follows: boolean) => (follows ? followSession(t, session) : unfollowSession(session.id).then(() => null)),
    { canOverlap: true, onDone: (outcome) => outcome === 'set' && toast(t('live.followed.set')) },
  );
  if (!isFollowed) return <Button icon="bell" label={t('live.follow')} onPress={() => following.run(true)} />;
  return (
    <>
      {following.result && following.result !== 'set' && (
        <Notice tone="warning" text={t(`live.followed.${following.result}`)} />
      )}
      {following.result === 'set' && <ExactAlarmNotice />}
      <Button look="outlined" icon="bell-off" label={t('live.unfollow')} onPress={() => following.run(false)} />
    </>
  );
}

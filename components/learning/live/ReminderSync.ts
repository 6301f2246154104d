import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sessionPath, type LiveSession } from '@/core/learning/session';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePublishedDoc } from '@/hooks/common/useWatchedDoc';
import { useNoticeSwitches } from '@/stores/user/noticeSwitches';
import { saveFollowedSession, updateReminder, unfollowSession } from '@/stores/learning/reminders';
import type { FollowedSession } from '@/stores/learning/viewing';

/** Updates a reminder when staff move or withdraw its session, or the user changes their setting or language. */
export function ReminderSync({ followed }: { followed: FollowedSession }): null {
  const { t } = useTranslation();
  const isWanted = useNoticeSwitches((switches) => switches.sessionReminder);
  const session = usePublishedDoc<LiveSession<number>>(sessionPath(followed.id)).data;

  useEffect(() => {
    void updateReminder(t, followed, isWanted);
    // A reminder that was set before the user allowed exact alarms, in Android's settings, stays inexact until it is set again.
    return focusManager.subscribe((isFocused) => void (isFocused && updateReminder(t, followed, isWanted)));
  }, [t, followed, isWanted]);
  useEffect(() => {
    if (session === undefined) return;
    if (session?.state !== 'scheduled') void unfollowSession(followed.id);
    else if (session.startAt !== followed.startAt || session.title !== followed.title) saveFollowedSession(session);
  }, [session, followed]);
  return null;
}

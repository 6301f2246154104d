import type { TFunction } from 'i18next';
import { reminderAtMs, sessionPath } from '@/core/learning/session';
import { clockEntryOf } from '@/core/learning/sessionEntry';
import { askForNotifications, cancelReminder, scheduleReminder } from '@/lib/user/notifications';
import { useNoticeSwitches } from '../user/noticeSwitches';
import { useViewing, type FollowedSession } from './viewing';

function followedExcept(id: string): FollowedSession[] {
  return useViewing.getState().followed.filter((session) => session.id !== id);
}

export function saveFollowedSession({ id, title, startAt }: FollowedSession): void {
  useViewing.setState({ followed: [...followedExcept(id), { id, title, startAt }] });
}

/** Schedules the session's reminder, or cancels it if it is not wanted or the session has started. */
export function updateReminder(
  t: TFunction,
  { id, title, startAt }: FollowedSession,
  isWanted: boolean,
): Promise<void> {
  const atMs = isWanted ? reminderAtMs(startAt, Date.now()) : null;
  if (atMs === null) return cancelReminder(sessionPath(id));
  const body = t('live.reminder', { time: clockEntryOf(startAt).time });
  const channel = { id: 'reminders', name: t('noticeSettings.sessionReminder.title') } as const;
  return scheduleReminder({ id: sessionPath(id), channel, title, body, href: `/live/${id}`, atMs });
}

/** The follow is saved before the permission prompt, which may never be answered. */
export async function followSession(
  t: TFunction,
  session: FollowedSession,
): Promise<'set' | 'notAllowed' | 'switchedOff'> {
  saveFollowedSession(session);
  if (!(await askForNotifications())) return 'notAllowed';
  const isOn = useNoticeSwitches.getState().sessionReminder;
  await updateReminder(t, session, isOn && useViewing.getState().followed.some(({ id }) => id === session.id));
  return isOn ? 'set' : 'switchedOff';
}

export function unfollowSession(id: string): Promise<void> {
  useViewing.setState({ followed: followedExcept(id) });
  return cancelReminder(sessionPath(id));
}

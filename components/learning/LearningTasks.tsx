import { useEffect, useState, type ReactElement } from 'react';
import { useSession } from '@/stores/user/session';
import { useViewing } from '@/stores/learning/viewing';
import { ReminderSync } from './live/ReminderSync';
import { ReceiptSync } from './purchases/ReceiptSync';

/** These tasks wait this long, so as not to slow the first screen. */
const START_AFTER_MS = 2000;

export function LearningTasks(): ReactElement | null {
  const account = useSession((session) => session.account);
  const followed = useViewing((viewing) => viewing.followed);
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    void useViewing.persist.rehydrate();
    const timer = setTimeout(() => setHasStarted(true), START_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return hasStarted ? (
    <>
      {account && <ReceiptSync account={account} />}
      {followed.map((session) => (
        <ReminderSync key={session.id} followed={session} />
      ))}
    </>
  ) : null;
}

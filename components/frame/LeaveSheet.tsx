import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import type { LeaveGuard } from '@/hooks/common/useLeaveGuard';
import { useTranslation } from '@/hooks/common/useTranslation';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface LeaveSheetProps {
  guard: LeaveGuard;
  words?: 'frame.leave' | 'trade.discard';
}

/** Asks before leaving a screen with unsaved changes, whether by the back button, a swipe or the system's button. */
export function LeaveSheet({ guard, words = 'frame.leave' }: LeaveSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(guard.hasUnsavedChanges, ({ data }) =>
    guard.isReleased() ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  function leave(action: NavigationAction): void {
    setBlockedAction(null);
    guard.release();
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <ConfirmSheet
        title={t(`${words}.title`)}
        body={t(`${words}.body`)}
        confirmLabel={t(`${words}.action`)}
        onConfirm={() => leave(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}

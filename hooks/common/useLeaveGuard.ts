import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** The user has tried to leave, and must be asked. */
  isAsking: boolean;
  stay: () => void;
  leave: () => void;
  /** Lets the next navigation through without asking. Call it once the form is saved. */
  release: () => void;
}

/** Asks before leaving a screen with unsaved changes, whether by the back button, a swipe or the system's button. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    isReleased.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  return {
    isAsking: blockedAction !== null,
    stay: () => setBlockedAction(null),
    leave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    release() {
      isReleased.current = true;
    },
  };
}

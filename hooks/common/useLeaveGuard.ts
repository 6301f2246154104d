import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** The user has tried to leave, and must be asked. */
  isAsking: boolean;
  stay: () => void;
  leave: () => void;
  /** Lets the next navigation through, once what was typed is safe. */
  release: () => void;
}

/** Holds a screen open while it has unsaved typing, whether the user taps back, swipes or presses the system button. */
export function useLeaveGuard(hasUnsavedTyping: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedTyping, ({ data }) =>
    isReleased.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    isAsking: held !== null,
    stay: () => setHeld(null),
    leave() {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    release() {
      isReleased.current = true;
    },
  };
}

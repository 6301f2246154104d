import { useRef } from 'react';

export interface LeaveGuard {
  hasUnsavedChanges: boolean;
  isReleased: () => boolean;
  /** Lets the next navigation through without asking. Call it once the form is saved. */
  release: () => void;
}

/** A form's side of its `LeaveSheet`. `discardDraft` is called once the changes are saved or given up. */
export function useLeaveGuard(hasUnsavedChanges: boolean, discardDraft?: () => void): LeaveGuard {
  const isReleased = useRef(false);
  return {
    hasUnsavedChanges,
    isReleased: () => isReleased.current,
    release() {
      isReleased.current = true;
      discardDraft?.();
    },
  };
}

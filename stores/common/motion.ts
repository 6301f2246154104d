import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** The system's reduce-motion switch. One subscription serves every control. */
export const useMotion = create<{ isReduced: boolean }>((set) => {
  const onChange = (isReduced: boolean): void => set({ isReduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(onChange);
  AccessibilityInfo.addEventListener('reduceMotionChanged', onChange);
  return { isReduced: false };
});

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { nextFrame } from './device/firstFrame';

export function toast(text: string, type: 'success' | 'error' = 'success'): void {
  // It slides in over whatever the same tap has changed, so that is drawn first.
  void nextFrame().then(() => Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 6000 : 2500 }));
  AccessibilityInfo.announceForAccessibility(text);
}

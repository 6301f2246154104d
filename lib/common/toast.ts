import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function toast(text: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 6000 : 2500 });
  AccessibilityInfo.announceForAccessibility(text);
}

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { afterNextFrame } from './device/firstFrame';

const SHOWN_MS = { success: 2500, error: 6000 };

/** The library's own timer is restarted only after a render, so it can hide a toast that has just replaced another. */
let hideTimer: ReturnType<typeof setTimeout> | undefined;

function show(text: string, type: keyof typeof SHOWN_MS): void {
  clearTimeout(hideTimer);
  Toast.show({ type, text1: text, autoHide: false });
  hideTimer = setTimeout(() => Toast.hide(), SHOWN_MS[type]);
}

export function toast(text: string, type: keyof typeof SHOWN_MS = 'success'): void {
  // It slides in over whatever the same tap has changed, so that is drawn first.
  afterNextFrame(() => show(text, type));
  AccessibilityInfo.announceForAccessibility(text);
}

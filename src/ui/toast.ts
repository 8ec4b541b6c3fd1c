import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { info: 3500, error: 6000 };

export type ToastTone = keyof typeof VISIBILITY_MS;

export function showToast(message: string, tone: ToastTone = 'info'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

const DURATION_MILLISECONDS: Record<ToastType, number> = { success: 3000, info: 5000, error: 7000 };

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: DURATION_MILLISECONDS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

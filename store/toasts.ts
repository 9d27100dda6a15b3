import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastOptions } from 'react-native-toast-notifications';

function showToast(message: string, options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.hideAll();
  Toast.show(message, options);
}

export function showSuccessToast(message: string): void {
  showToast(message, { type: 'success', duration: 2000 });
}

export function showErrorToast(message: string): void {
  showToast(message, { type: 'danger', duration: 5000 });
}

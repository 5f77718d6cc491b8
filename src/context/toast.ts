import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../utils/errors';

const DEFAULT_DURATION_MS = 3000;
const ERROR_DURATION_MS = 5000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  action?: ToastAction;
  durationMs?: number;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  presentToast('info', message, options);
}

export function showErrorToast(error: unknown): void {
  presentToast('error', getErrorMessage(error), {
    durationMs: ERROR_DURATION_MS,
  });
}

function presentToast(
  type: 'info' | 'error',
  message: string,
  { action, durationMs = DEFAULT_DURATION_MS }: ToastOptions,
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: durationMs,
    props: { action },
  });
  AccessibilityInfo.announceForAccessibility(
    action ? `${message}. ${action.label} is available.` : message,
  );
}

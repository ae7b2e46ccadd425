import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATION_MS = 6000;

/** Shows and announces `text`. `tone` is 'success', 'info' or 'warning'. */
export function showToast(text, tone = 'success') {
  Toast.show({ type: tone, text1: text, visibilityTime: TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(text);
}

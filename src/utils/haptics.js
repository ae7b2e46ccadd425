import * as Haptics from 'expo-haptics';

export function playSelectionHaptic() {
  Haptics.selectionAsync();
}

export function playResultHaptic(isSuccess) {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isSuccess ? Success : Warning);
}

import * as Haptics from 'expo-haptics'

export function playTapHaptic(): void {
  void Haptics.selectionAsync()
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
}
